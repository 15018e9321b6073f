import { hashKey, useQuery } from "@tanstack/react-query";

import { listTrips } from "../../../api/history/listTrips";
import type { PastTrip } from "../../../domain/history/pastTrip";
import type { TripPage } from "../../../domain/history/requests";
import { mergeTrips } from "../../../domain/history/tripList";
import { useServices } from "../../store/ServicesContext";
import type { UserStores } from "../../store/userStores";
import { useUserStores } from "../../store/UserStoresContext";

export const RECENT_TRIPS_QUERY_KEY = ["recentTrips"];

/** Returns the first page of History, which is kept for offline use, with the unsent ended trips. */
export function useRecentTrips() {
  const { api, tracker } = useServices();
  const { persisters, queryClient } = useUserStores();

  async function fetchRecentTrips(): Promise<TripPage> {
    // Read before the request: the response can lack a trip whose upload finishes meanwhile.
    const unsentIds = tracker.store.getState().endedTrips.map(({ trip }) => trip.id);
    const page = await listTrips(api);
    const cachedTrips = queryClient.getQueryData<TripPage>(RECENT_TRIPS_QUERY_KEY)?.trips ?? [];
    const unsentTrips = cachedTrips.filter(({ trip }) => unsentIds.includes(trip.id));
    return { ...page, trips: mergeTrips(unsentTrips, page.trips) };
  }

  return useQuery<TripPage>({
    queryKey: RECENT_TRIPS_QUERY_KEY,
    queryFn: fetchRecentTrips,
    persister: persisters.tripList.persisterFn,
  });
}

/** Changes the first page in memory and in storage, and starts to refresh it from the server. */
export async function updateRecentTrips(
  { queryClient, persisters }: UserStores,
  updateTrips: (trips: PastTrip[]) => PastTrip[],
): Promise<void> {
  const queryKey = RECENT_TRIPS_QUERY_KEY;
  const storedPage = await persisters.tripList.retrieveQuery<TripPage>(hashKey(queryKey));
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<TripPage>(queryKey, (page = storedPage) => ({
    trips: updateTrips(page?.trips ?? []),
    nextCursor: page?.nextCursor ?? null,
  }));
  void queryClient.invalidateQueries({ queryKey });
  await persisters.tripList.persistQueryByKey(queryKey, queryClient);
}
