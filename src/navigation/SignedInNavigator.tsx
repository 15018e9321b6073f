import { historyScreens } from "./historyScreens";
import { planScreens } from "./planScreens";
import { profileScreens } from "./profileScreens";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";
import { tripScreens } from "./tripScreens";
import { useAccountQuery } from "../hooks/account/useAccount";
import { useTrackerState } from "../hooks/common/useTrackerState";
import { useTripNotifications } from "../hooks/trip/useTripNotifications";
import { AccountLoadingScreen } from "../screens/auth/AccountLoadingScreen";
import { CompleteRegistrationScreen } from "../screens/auth/CompleteRegistrationScreen";

export function SignedInNavigator() {
  const { data: account } = useAccountQuery();
  const hasActiveTrip = useTrackerState((state) => state.activeTrip !== null);
  useTripNotifications();

  // An active trip stays reachable whatever the state of the account.
  if (!account && !hasActiveTrip) return <AccountLoadingScreen />;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {account?.profile?.registrationComplete || hasActiveTrip ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="CompleteRegistration" component={CompleteRegistrationScreen} />
      )}
      {planScreens}
      {tripScreens}
      {historyScreens}
      {profileScreens}
    </Stack.Navigator>
  );
}
