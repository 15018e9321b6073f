import { queryOptions, useQuery } from "@tanstack/react-query";

import { RECENT_TRIPS_QUERY_KEY } from "./useRecentTrips";
import { getTripDetail } from "../../../api/history/getTripDetail";
import type { TripDetail } from "../../../domain/history/pastTrip";
import type { TripPage } from "../../../domain/history/requests";
import { encodeReport } from "../../../domain/track/reportCodec";
import type { AppServices } from "../../services/appServices";
import { useServices } from "../../store/ServicesContext";
import type { UserStores } from "../../store/userStores";
import { useUserStores } from "../../store/UserStoresContext";
import type { Tracker } from "../../tracking/trackerTypes";

export function getTripDetailQueryKey(tripId: string): string[] {
  return ["tripDetail", tripId];
}

/** Returns the phone's copy of an ended trip, or null if the server has all of it. */
async function readUnsentDetail(tracker: Tracker, tripId: string): Promise<TripDetail | null> {
  // The track is read first, because the tracker drops it when the upload finishes.
  const reports = (await tracker.readTrack(tripId)).map(encodeReport);
  const endedTrip = tracker.store.getState().endedTrips.find(({ trip }) => trip.id === tripId);
  if (!endedTrip) return null;
  return { trip: endedTrip.trip, reports, reportCount: null, planChanges: [], checklist: [] };
}

export function getTripDetailOptions(
  { api, tracker }: AppServices,
  { persisters, queryClient }: UserStores,
  tripId: string,
) {
  function isComplete({ trip, reportCount }: TripDetail): boolean {
    const recentTrips = queryClient.getQueryData<TripPage>(RECENT_TRIPS_QUERY_KEY)?.trips ?? [];
    const summary = recentTrips.find((pastTrip) => pastTrip.trip.id === tripId)?.summary;
    return (
      trip.status === "ended" && reportCount !== null && reportCount >= (summary?.reportCount ?? 0)
    );
  }

  return queryOptions<TripDetail>({
    queryKey: getTripDetailQueryKey(tripId),
    queryFn: async () => (await readUnsentDetail(tracker, tripId)) ?? getTripDetail(api, tripId),
    persister: persisters.tripDetail.persisterFn,
    staleTime: ({ state }) => (state.data && isComplete(state.data) ? Infinity : 0),
  });
}

export function useTripDetail(tripId: string) {
  return useQuery(getTripDetailOptions(useServices(), useUserStores(), tripId));
}
