import type { Dependencies } from "../dependencies";

export function createAlertFunctions(_dependencies: Dependencies) {
  return {};
}
