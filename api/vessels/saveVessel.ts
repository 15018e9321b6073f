import { type Account, accountSchema } from "../../domain/account/account";
import type { SaveVesselRequest } from "../../domain/account/requests";
import type { ApiClient } from "../client";

export function saveVessel(api: ApiClient, request: SaveVesselRequest): Promise<Account> {
  return api.post("saveVessel", request, accountSchema);
}
