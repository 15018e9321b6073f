import { type Account, accountSchema } from "../../domain/account/account";
import type { SaveChecklistRequest } from "../../domain/account/requests";
import type { ApiClient } from "../client";

export function saveChecklist(api: ApiClient, request: SaveChecklistRequest): Promise<Account> {
  return api.post("saveChecklist", request, accountSchema);
}
