import type { Dependencies } from "../dependencies";

export function createHistoryFunctions(_dependencies: Dependencies) {
  return {};
}
