import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { getDeletedTripsRef, getTripsRef, type TripDocument } from "./tripDocument";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

async function readDocument<Data>(ref: DocumentReference<Data>, transaction?: Transaction) {
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data();
}

/** Returns null if `tripId` was never registered. Throws `forbidden` or `tripDeleted`. */
export async function findOwnedTrip(
  { firestore, userId }: RequestContext,
  tripId: string,
  transaction?: Transaction,
): Promise<TripDocument | null> {
  const trip = await readDocument(getTripsRef(firestore).doc(tripId), transaction);
  const tripOrTombstone =
    trip ?? (await readDocument(getDeletedTripsRef(firestore).doc(tripId), transaction));

  if (!tripOrTombstone) return null;
  if (tripOrTombstone.userId !== userId) {
    throw new HttpError("forbidden", `Trip ${tripId} belongs to another user`);
  }
  if (!trip) throw new HttpError("tripDeleted", `Trip ${tripId} has been deleted`);
  return trip;
}

/** Throws `forbidden`, `tripDeleted` or `tripNotFound`. */
export async function readOwnedTrip(
  context: RequestContext,
  tripId: string,
  transaction?: Transaction,
): Promise<TripDocument> {
  const trip = await findOwnedTrip(context, tripId, transaction);
  if (!trip) throw new HttpError("tripNotFound", `Trip ${tripId} is not registered`);
  return trip;
}
