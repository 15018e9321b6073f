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

/** Deletes the trip, its reports and its plan changes. An unsent follow-up text still goes out. */
export async function deleteTripData(firestore: Firestore, tripId: string): Promise<void> {
  // The default writer is never closed, which makes `firestore.terminate` reject.
  const writer = firestore.bulkWriter();
  try {
    await firestore.recursiveDelete(getTripsRef(firestore).doc(tripId), writer);
  } finally {
    await writer.close();
  }
}

/** Deletes every trip, link, tombstone, outbox row and counter of the user. */
export async function deleteUserTripData(firestore: Firestore, userId: string): Promise<void> {
  const options = { concurrency: CONCURRENT_DELETE_COUNT };
  const trips = await getTripsRef(firestore).where("userId", "==", userId).select().get();
  await pMap(trips.docs, ({ id }) => deleteTripData(firestore, id), options);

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
