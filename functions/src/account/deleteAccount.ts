import { deleteLogin } from "./login";
import { getUserRef } from "./userDocument";
import { getOutboxRef } from "../alerts/outbox";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";
import { deleteUserTripData } from "../trips/deleteTripData";
import { readActiveTrip } from "../trips/tripDocument";

/**
 * The user document goes first, because no trip can be registered without it. The login goes last,
 * so that its owner can repeat a deletion that was interrupted.
 */
export async function deleteAccount({ auth, firestore, userId }: RequestContext): Promise<object> {
  await firestore.runTransaction(async (transaction) => {
    const activeTrip = await readActiveTrip(firestore, transaction, userId);
    if (activeTrip) throw new HttpError("tripInProgress", `Trip ${activeTrip.id} has not ended`);

    // A contact who had an overdue text must be told that the trip has ended.
    const outboxRows = await transaction.get(getOutboxRef(firestore).where("userId", "==", userId));
    if (outboxRows.docs.some((row) => row.data().nextAttemptAt !== null)) {
      throw new HttpError("followUpPending", "The user's outbox has an unsent follow-up text");
    }
    transaction.delete(getUserRef(firestore, userId));
  });
  await deleteUserTripData(firestore, userId);
  await deleteLogin(auth, userId);
  return {};
}
