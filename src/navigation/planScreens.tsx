import { Stack } from "./Stack";
import { PlanChecklistScreen } from "../screens/plan/PlanChecklistScreen";
import { PlanDetailsScreen } from "../screens/plan/PlanDetailsScreen";
import { PlanEtaScreen } from "../screens/plan/PlanEtaScreen";
import { PlanRouteScreen } from "../screens/plan/PlanRouteScreen";
import { PlanSummaryScreen } from "../screens/plan/PlanSummaryScreen";
import { TrackOnlyScreen } from "../screens/plan/TrackOnlyScreen";

export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="PlanDetails" component={PlanDetailsScreen} />
    <Stack.Screen name="PlanRoute" component={PlanRouteScreen} />
    <Stack.Screen name="PlanEta" component={PlanEtaScreen} />
    <Stack.Screen name="PlanChecklist" component={PlanChecklistScreen} />
    <Stack.Screen name="PlanSummary" component={PlanSummaryScreen} />
    <Stack.Screen name="TrackOnly" component={TrackOnlyScreen} />
  </Stack.Group>
);
