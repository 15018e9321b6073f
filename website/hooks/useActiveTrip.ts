import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { getHealth } from "../../api/alerts/getHealth";
import { endTrip } from "../../api/trips/endTrip";
import { getActiveTrip } from "../../api/trips/getActiveTrip";
import { updatePlan } from "../../api/trips/updatePlan";
import type { TripResponse } from "../../domain/trip/requests";
import { SECOND_MS } from "../../domain/units";
import { useServices } from "../ServicesContext";

export const ACTIVE_TRIP_QUERY_KEY = ["activeTrip"];

const REFETCH_PERIOD_MS = 30 * SECOND_MS;

export function useActiveTripQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ACTIVE_TRIP_QUERY_KEY,
    queryFn: () => getActiveTrip(api),
    refetchInterval: REFETCH_PERIOD_MS,
  });
}

export function useAreAlertsDelayed(): boolean {
  const { functionsUrl } = useServices();
  const { data: health } = useQuery({
    queryKey: ["health"],
    queryFn: () => getHealth(functionsUrl, "fetch"),
    refetchInterval: REFETCH_PERIOD_MS,
  });
  return health === "delayed";
}

function useTripMutation<Input>(mutationFn: (input: Input) => Promise<TripResponse>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess({ trip }) {
      await queryClient.cancelQueries({ queryKey: ACTIVE_TRIP_QUERY_KEY });
      queryClient.setQueryData(ACTIVE_TRIP_QUERY_KEY, trip.status === "ended" ? null : trip);
    },
  });
}

export function useSetEta() {
  const { api, clock } = useServices();
  return useTripMutation(({ tripId, etaAt }: { tripId: string; etaAt: number }) =>
    updatePlan(api, { tripId, changedAt: clock.now(), edit: { etaAt } }),
  );
}

export function useEndTrip() {
  const { api, clock } = useServices();
  return useTripMutation((tripId: string) =>
    endTrip(api, { tripId, endedAt: clock.now(), finalReport: null }),
  );
}
