import type { Dependencies } from "../dependencies";

export function createTripFunctions(_dependencies: Dependencies) {
  return {};
}
