import { Stack } from "./Stack";
import { TripDetailScreen } from "../screens/history/TripDetailScreen";
import { TripSummaryScreen } from "../screens/history/TripSummaryScreen";

export const historyScreens = (
  <Stack.Group>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen
      name="TripSummary"
      component={TripSummaryScreen}
      options={{ animation: "fade" }}
    />
  </Stack.Group>
);
