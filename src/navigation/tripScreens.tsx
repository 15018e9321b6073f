import { Stack } from "./Stack";
import { EmergencyScreen } from "../screens/emergency/EmergencyScreen";
import { RadioCallScreen } from "../screens/emergency/RadioCallScreen";
import { ActiveTripScreen } from "../screens/trip/ActiveTripScreen";
import { ChangeDestinationScreen } from "../screens/trip/ChangeDestinationScreen";

const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom", animationDuration: 250 } as const;

export const tripScreens = (
  <Stack.Group>
    <Stack.Screen name="ActiveTrip" component={ActiveTripScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="ChangeDestination" component={ChangeDestinationScreen} />
    <Stack.Screen name="Emergency" component={EmergencyScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="RadioCall" component={RadioCallScreen} />
  </Stack.Group>
);
