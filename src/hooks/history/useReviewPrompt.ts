import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useRecentTrips } from "./useRecentTrips";
import { isReviewDue } from "../../../domain/history/tripList";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";
import { useTrackerState } from "../common/useTrackerState";

/** Asks once for a store review, after the server has confirmed that `tripId` ended normally. */
export function useReviewPrompt(tripId: string): void {
  const { crashReports, platform, storeReview } = useServices();
  const { preferences } = useUserStores();
  const { data: page } = useRecentTrips();
  const isFocused = useIsFocused();
  const hasNoOpenTrip = useTrackerState(
    ({ activeTrip, remoteTrip, endedTrips }) =>
      !activeTrip && !remoteTrip && endedTrips.length === 0,
  );
  const isDue = isFocused && hasNoOpenTrip && isReviewDue(page?.trips ?? [], tripId);

  useEffect(() => {
    if (!isDue || !platform.isInForeground() || preferences.getState().hasRequestedReview) return;
    preferences.setState({ hasRequestedReview: true });
    storeReview.requestReview().catch(crashReports.captureError);
  }, [isDue, crashReports, platform, preferences, storeReview]);
}
