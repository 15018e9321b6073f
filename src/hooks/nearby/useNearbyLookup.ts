import { useMemo } from "react";

import { createNearbyLookup } from "./nearbyLookup";
import { useNearbyCache } from "./useNearbyCache";

/** Returns the planner's access to the Nearby data. Its functions are stable and never reject. */
export function useNearbyLookup() {
  const cache = useNearbyCache();
  return useMemo(() => createNearbyLookup(cache), [cache]);
}
