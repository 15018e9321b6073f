import { historyScreens } from "./historyScreens";
import { planScreens } from "./planScreens";
import { profileScreens } from "./profileScreens";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";
import { tripScreens } from "./tripScreens";
import { useAccountQuery } from "../hooks/account/useAccount";
import { useTrackerState } from "../hooks/common/useTrackerState";
import { useHistorySync } from "../hooks/history/useHistorySync";
import { useTripNotifications } from "../hooks/trip/useTripNotifications";
import { AccountLoadingScreen } from "../screens/auth/AccountLoadingScreen";
import { CompleteRegistrationScreen } from "../screens/auth/CompleteRegistrationScreen";

// From iOS 26 a swipe anywhere goes back by default, which would compete with a map or a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedInNavigator() {
  const { data: account } = useAccountQuery();
  const hasActiveTrip = useTrackerState((state) => state.activeTrip !== null);
  useTripNotifications();
  useHistorySync();

  // An active trip stays reachable whatever the state of the account.
  if (!account && !hasActiveTrip) return <AccountLoadingScreen />;
  const canUseTabs = account?.profile?.registrationComplete || hasActiveTrip;

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {/* One route for both, so that Back has a target when registration changes under an open screen. */}
      <Stack.Screen
        name="Tabs"
        component={canUseTabs ? TabNavigator : CompleteRegistrationScreen}
      />
      {planScreens}
      {tripScreens}
      {historyScreens}
      {profileScreens}
    </Stack.Navigator>
  );
}
