import { type Account, accountSchema } from "../../domain/account/account";
import type { ApiClient } from "../client";

export function reorderContacts(api: ApiClient, ids: string[]): Promise<Account> {
  return api.post("reorderContacts", { ids }, accountSchema);
}
