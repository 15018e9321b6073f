import { Screen } from "../../components/common/Screen";
import { ThemedRefreshControl } from "../../components/common/ThemedRefreshControl";
import { ContactsCard } from "../../components/home/ContactsCard";
import { DraftCard } from "../../components/home/DraftCard";
import { GoAgainList } from "../../components/home/GoAgainList";
import { HomeGreeting } from "../../components/home/HomeGreeting";
import { OfflineNotice } from "../../components/home/OfflineNotice";
import { PlanTripCard } from "../../components/home/PlanTripCard";
import { QuickActions } from "../../components/home/QuickActions";
import { DisclaimerGate } from "../../components/profile/DisclaimerGate";
import { HomeTripCards } from "../../components/trip/HomeTripCards";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useHomeRefresh } from "../../hooks/home/useHomeRefresh";
import { usePlanLauncher } from "../../hooks/plan/usePlanLauncher";

export function HomeScreen() {
  const { isRefreshing, refreshHome } = useHomeRefresh();
  const { planNewTrip, planAgain } = usePlanLauncher();
  const canStartTrip = useTrackerState(
    ({ loadStatus, activeTrip, remoteTrip }) =>
      loadStatus === "loaded" && !activeTrip && !remoteTrip,
  );

  return (
    <DisclaimerGate>
      <Screen
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshHome} />}
      >
        <HomeGreeting />
        <HomeTripCards />
        {canStartTrip && (
          <>
            <OfflineNotice />
            <DraftCard />
            <PlanTripCard onPress={planNewTrip} />
          </>
        )}
        <QuickActions canStartTrip={canStartTrip} />
        {canStartTrip && <GoAgainList onSelect={planAgain} />}
        <ContactsCard />
      </Screen>
    </DisclaimerGate>
  );
}
