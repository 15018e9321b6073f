import path from "node:path";

import { createNearbySearch } from "./nearbySearch";
import { nearbyRequestSchema } from "../../../domain/nearby/requests";
import type { Dependencies } from "../dependencies";
import { defineEndpoint } from "../http/defineEndpoint";

export function createNearbyFunctions(dependencies: Dependencies) {
  const searchNearby = createNearbySearch(path.join(dependencies.assetsDirectory, "data/nearby"));
  return {
    getNearby: defineEndpoint(dependencies, "GET", nearbyRequestSchema, (_context, request) =>
      searchNearby(request),
    ),
  };
}
