import { createAccountFunctions } from "./account/createAccountFunctions";
import { createAlertFunctions } from "./alerts/createAlertFunctions";
import type { Dependencies } from "./dependencies";
import { createFollowerFunctions } from "./follower/createFollowerFunctions";
import { createHistoryFunctions } from "./history/createHistoryFunctions";
import { createNearbyFunctions } from "./nearby/createNearbyFunctions";
import { createTripFunctions } from "./trips/createTripFunctions";
import { createWebsiteFunctions } from "./website/createWebsiteFunctions";

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: Dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createAlertFunctions(dependencies),
    ...createFollowerFunctions(dependencies),
    ...createHistoryFunctions(dependencies),
    ...createNearbyFunctions(dependencies),
    ...createTripFunctions(dependencies),
    ...createWebsiteFunctions(dependencies),
  };
}
