import type { Dependencies } from "../dependencies";

export function createFollowerFunctions(_dependencies: Dependencies) {
  return {};
}
