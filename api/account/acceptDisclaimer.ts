import { type Account, accountSchema } from "../../domain/account/account";
import type { ApiClient } from "../client";

export function acceptDisclaimer(api: ApiClient): Promise<Account> {
  return api.post("acceptDisclaimer", {}, accountSchema);
}
