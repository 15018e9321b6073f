import { getUserRef, toAccount } from "./userDocument";
import type { Account } from "../../../domain/account/account";
import type { RequestContext } from "../http/defineEndpoint";

export async function getAccount({ firestore, userId }: RequestContext): Promise<Account> {
  return toAccount((await getUserRef(firestore, userId).get()).data());
}
