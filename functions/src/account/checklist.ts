import { updateAccount } from "./updateAccount";
import type { Account } from "../../../domain/account/account";
import type { SaveChecklistRequest } from "../../../domain/account/requests";
import type { RequestContext } from "../http/defineEndpoint";

export function saveChecklist(
  context: RequestContext,
  { items }: SaveChecklistRequest,
): Promise<Account> {
  return updateAccount(context, () => ({ checklist: items }));
}
