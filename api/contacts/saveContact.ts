import { type Account, accountSchema } from "../../domain/account/account";
import type { SaveContactRequest } from "../../domain/account/requests";
import type { ApiClient } from "../client";

export function saveContact(api: ApiClient, request: SaveContactRequest): Promise<Account> {
  return api.post("saveContact", request, accountSchema);
}
