import { type Account, accountSchema } from "../../domain/account/account";
import type { ApiClient } from "../client";

export function getAccount(api: ApiClient): Promise<Account> {
  return api.get("getAccount", {}, accountSchema);
}
