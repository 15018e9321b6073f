import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import pMap from "p-map";

import {
  getActiveTripPointerRef,
  getDeletedTripsRef,
  getTripLinksRef,
  getTripsRef,
} from "./tripDocument";
import { getAlertCounterRef } from "../alerts/alertCounter";
import { getOutboxRef } from "../alerts/outbox";

const CONCURRENT_DELETE_COUNT = 20;

/** Deletes the subcollections of `ref`, then its document. */
async function deleteRecursively(firestore: Firestore, ref: DocumentReference): Promise<void> {
  // The default writer is never closed, which makes `firestore.terminate` reject.
  const writer = firestore.bulkWriter();
  try {
    await firestore.recursiveDelete(ref, writer);
  } finally {
    await writer.close();
  }
}

/** Deletes the trip, its reports and its plan changes. An unsent follow-up text still goes out. */
export async function deleteTripData(firestore: Firestore, tripId: string): Promise<void> {
  const tripRef = getTripsRef(firestore).doc(tripId);
  // The document goes first, so that a concurrent `postReports` cannot leave an orphaned chunk.
  await tripRef.delete();
  await deleteRecursively(firestore, tripRef);
}

/** Deletes every trip, link, tombstone, outbox row and counter of the user. */
export async function deleteUserTripData(firestore: Firestore, userId: string): Promise<void> {
  const options = { concurrency: CONCURRENT_DELETE_COUNT };
  const trips = await getTripsRef(firestore).where("userId", "==", userId).select().get();
  await pMap(trips.docs, ({ ref }) => deleteRecursively(firestore, ref), options);

  const refs: DocumentReference[] = [
    getActiveTripPointerRef(firestore, userId),
    getAlertCounterRef(firestore, userId),
  ];
  for (const getCollectionRef of [getTripLinksRef, getDeletedTripsRef, getOutboxRef]) {
    const { docs } = await getCollectionRef(firestore).where("userId", "==", userId).select().get();
    refs.push(...docs.map(({ ref }) => ref));
  }
  await pMap(refs, (ref) => ref.delete(), options);
}
