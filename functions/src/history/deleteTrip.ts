import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";
import { deleteTripData } from "../trips/deleteTripData";
import { readOwnedTrip } from "../trips/readOwnedTrip";
import { getDeletedTripsRef, getTripsRef } from "../trips/tripDocument";

/**
 * Replaces the trip with its tombstone first, so that no upload can add to the reports while they
 * are deleted. A repeated request finishes an interrupted deletion.
 */
export async function deleteTrip(
  context: RequestContext,
  { tripId }: { tripId: string },
): Promise<object> {
  const { firestore, userId } = context;
  const tombstoneRef = getDeletedTripsRef(firestore).doc(tripId);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(tombstoneRef)).data()?.userId === userId) return;

    const { status } = await readOwnedTrip(context, tripId, transaction);
    if (status !== "ended") {
      throw new HttpError("tripInProgress", `Trip ${tripId} has status ${status}; expected ended`);
    }
    transaction.create(tombstoneRef, { userId });
    transaction.delete(getTripsRef(firestore).doc(tripId));
  });
  await deleteTripData(firestore, tripId);
  return {};
}
