import { getUserRef, toAccount } from "./userDocument";
import type { Account } from "../../../domain/account/account";
import { isRegistrationComplete } from "../../../domain/account/registrationSteps";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";
import { getTripsRef, readActiveTrip, type TripDocument } from "../trips/tripDocument";

type AccountChange = (account: Account, activeTrip: TripDocument | null) => Partial<Account>;

/**
 * Applies `change` to the caller's account. The same transaction derives `registrationComplete` and
 * updates the active trip's skipper and recipients, so that an alert never uses an old number.
 */
export function updateAccount(
  { firestore, userId }: RequestContext,
  change: AccountChange,
): Promise<Account> {
  return firestore.runTransaction(async (transaction) => {
    const userRef = getUserRef(firestore, userId);
    const previous = toAccount((await transaction.get(userRef)).data());
    const activeTrip = await readActiveTrip(firestore, transaction, userId);

    const changed = { ...previous, ...change(previous, activeTrip) };
    const { profile, contacts } = changed;
    if (!profile)
      throw new HttpError("accountNotFound", "The account has no profile; call saveProfile first");
    const registrationComplete = isRegistrationComplete(changed);
    const account = { ...changed, profile: { ...profile, registrationComplete } };

    transaction.set(userRef, { ...account, formatVersion: 1 });
    if (activeTrip) {
      transaction.update(getTripsRef(firestore).doc(activeTrip.id), {
        skipper: { name: profile.name, mobile: profile.mobile },
        ...(activeTrip.mode === "sailPlan" && { recipients: contacts }),
      });
    }
    return account;
  });
}
