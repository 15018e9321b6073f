import { useMemo } from "react";

import { useRecentTrips } from "./useRecentTrips";
import { selectDistinctPlans } from "../../../domain/history/tripList";
import type { SailPlanTrip } from "../../../domain/trip/trip";

/** Returns the latest past sail plan of each recent route, newest first; none while loading. */
export function useRecentPlans(): SailPlanTrip[] {
  const { data: page } = useRecentTrips();
  return useMemo(() => selectDistinctPlans(page?.trips ?? []), [page]);
}
