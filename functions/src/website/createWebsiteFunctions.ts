import type { Dependencies } from "../dependencies";

export function createWebsiteFunctions(_dependencies: Dependencies) {
  return {};
}
