import { type Account, accountSchema } from "../../domain/account/account";
import { getAccount } from "../account/getAccount";
import type { ApiClient } from "../client";
import { isRefusal } from "../errors";

/** Succeeds also if the vessel is already deleted, as it is after a lost response. */
export function deleteVessel(api: ApiClient, id: string): Promise<Account> {
  return api.post("deleteVessel", { id }, accountSchema).catch((error: unknown) => {
    if (!isRefusal(error, "vesselNotFound")) throw error;
    return getAccount(api);
  });
}
