import { type Account, accountSchema } from "../../domain/account/account";
import type { SaveProfileRequest } from "../../domain/account/requests";
import type { ApiClient } from "../client";

export function saveProfile(api: ApiClient, request: SaveProfileRequest): Promise<Account> {
  return api.post("saveProfile", request, accountSchema);
}
