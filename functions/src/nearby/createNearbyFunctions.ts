import type { Dependencies } from "../dependencies";

export function createNearbyFunctions(_dependencies: Dependencies) {
  return {};
}
