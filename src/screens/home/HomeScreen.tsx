import { RefreshControl } from "react-native";

import { Screen } from "../../components/common/Screen";
import { HomeGreeting } from "../../components/home/HomeGreeting";
import { NewTripOptions } from "../../components/home/NewTripOptions";
import { OfflineNotice } from "../../components/home/OfflineNotice";
import { SafetyRows } from "../../components/home/SafetyRows";
import { DisclaimerGate } from "../../components/profile/DisclaimerGate";
import { HomeTripCards } from "../../components/trip/HomeTripCards";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useHomeRefresh } from "../../hooks/home/useHomeRefresh";
import { useTheme } from "../../theme/useTheme";

export function HomeScreen() {
  const { colors } = useTheme();
  const { isRefreshing, refreshHome } = useHomeRefresh();
  const canStartTrip = useTrackerState(
    ({ loadStatus, activeTrip, remoteTrip }) =>
      loadStatus === "loaded" && !activeTrip && !remoteTrip,
  );

  return (
    <DisclaimerGate>
      <Screen
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshHome}
            tintColor={colors.textMuted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <HomeGreeting />
        <HomeTripCards />
        {canStartTrip && (
          <>
            <OfflineNotice />
            <NewTripOptions />
          </>
        )}
        <SafetyRows />
      </Screen>
    </DisclaimerGate>
  );
}
