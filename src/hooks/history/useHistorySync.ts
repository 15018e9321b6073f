import { useEffect } from "react";

import { RECENT_TRIPS_QUERY_KEY, updateRecentTrips } from "./useRecentTrips";
import { getTripDetailOptions, getTripDetailQueryKey } from "./useTripDetail";
import { summariseTrack } from "../../../domain/history/trackSummary";
import { mergeTrips } from "../../../domain/history/tripList";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";
import type { TrackedTrip } from "../../tracking/trackerTypes";

/**
 * Copies each ended trip from the tracker into History's caches, where it stays until a response
 * replaces it. History therefore has no gap when the tracker drops an uploaded trip.
 */
export function useHistorySync(): void {
  const services = useServices();
  const stores = useUserStores();

  useEffect(() => {
    const { tracker, crashReports } = services;
    const { queryClient } = stores;

    async function cacheTrip(tripId: string): Promise<void> {
      const { trip, reports } = await queryClient.query(
        getTripDetailOptions(services, stores, tripId),
      );
      const pastTrip = { trip, summary: summariseTrack(reports), wasOverdue: null };
      await updateRecentTrips(stores, (trips) => mergeTrips([pastTrip], trips));
    }

    function refreshTrip(tripId: string): void {
      void queryClient.invalidateQueries({ queryKey: RECENT_TRIPS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: getTripDetailQueryKey(tripId) });
    }

    function handleChange(endedTrips: TrackedTrip[], previousTrips: TrackedTrip[]): void {
      for (const { trip } of endedTrips) {
        const previous = previousTrips.find((other) => other.trip.id === trip.id)?.trip;
        // The final fix can arrive a few seconds after the end.
        const hasNewFix = previous?.latestFix?.recordedAt !== trip.latestFix?.recordedAt;
        if (!previous || hasNewFix) cacheTrip(trip.id).catch(crashReports.captureError);
      }
      for (const { trip } of previousTrips) {
        if (!endedTrips.some((other) => other.trip.id === trip.id)) refreshTrip(trip.id);
      }
    }

    handleChange(tracker.store.getState().endedTrips, []);
    return tracker.store.subscribe((state, previous) =>
      handleChange(state.endedTrips, previous.endedTrips),
    );
  }, [services, stores]);
}
