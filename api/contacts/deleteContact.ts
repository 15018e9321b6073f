import { type Account, accountSchema } from "../../domain/account/account";
import { getAccount } from "../account/getAccount";
import type { ApiClient } from "../client";
import { isRefusal } from "../errors";

/** Succeeds also if the contact is already deleted, as it is after a lost response. */
export function deleteContact(api: ApiClient, id: string): Promise<Account> {
  return api.post("deleteContact", { id }, accountSchema).catch((error: unknown) => {
    if (!isRefusal(error, "contactNotFound")) throw error;
    return getAccount(api);
  });
}
