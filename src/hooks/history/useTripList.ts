import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useRecentTrips } from "./useRecentTrips";
import { listTrips } from "../../../api/history/listTrips";
import type { TripPage } from "../../../domain/history/requests";
import { groupTripsByMonth, mergeTrips, omitTrip } from "../../../domain/history/tripList";
import { useServices } from "../../store/ServicesContext";

const OLDER_TRIPS_QUERY_KEY = ["olderTrips"];

/** Older pages are a separate query, so that a refresh and the stored list stay one page long. */
export function useTripList() {
  const { api, tracker } = useServices();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const recent = useRecentTrips();
  const firstCursor = recent.data?.nextCursor ?? undefined;
  const older = useInfiniteQuery({
    queryKey: [...OLDER_TRIPS_QUERY_KEY, firstCursor],
    queryFn: ({ pageParam }) => listTrips(api, pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Only `loadMore` fetches.
    enabled: false,
  });
  const hasMore = older.data ? older.hasNextPage : firstCursor !== undefined;

  const sections = useMemo(() => {
    const olderTrips = older.data?.pages.flatMap(({ trips }) => trips) ?? [];
    return groupTripsByMonth(mergeTrips(recent.data?.trips ?? [], olderTrips));
  }, [recent.data, older.data]);

  async function refreshTrips(): Promise<void> {
    setIsRefreshing(true);
    void tracker.syncNow();
    const { isSuccess } = await recent.refetch();
    if (isSuccess) await queryClient.resetQueries({ queryKey: OLDER_TRIPS_QUERY_KEY });
    setIsRefreshing(false);
  }

  function loadMore(): void {
    if (hasMore && !older.isFetching) void older.fetchNextPage();
  }

  return {
    sections,
    isLoading: recent.isPending,
    error: recent.error,
    isRefreshing,
    refreshTrips,
    hasMore,
    loadMore,
    loadMoreError: older.isFetching ? null : older.error,
  };
}

export function removeOlderTrip(queryClient: QueryClient, tripId: string): void {
  queryClient.setQueriesData<InfiniteData<TripPage>>(
    { queryKey: OLDER_TRIPS_QUERY_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, trips: omitTrip(page.trips, tripId) })),
      },
  );
}
