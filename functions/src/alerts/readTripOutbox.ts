import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { OutboxRowRef } from "./outbox";
import { getTripsRef } from "../trips/tripDocument";

/** Reads a sail plan (null if deleted) and those of `rowRefs` that still exist. */
export async function readTripOutbox(
  firestore: Firestore,
  transaction: Transaction,
  tripId: string,
  rowRefs: OutboxRowRef[],
) {
  const trip = (await transaction.get(getTripsRef(firestore).doc(tripId))).data();
  const snapshots = await transaction.getAll(...rowRefs);
  return {
    trip: trip?.mode === "sailPlan" ? trip : null,
    rows: snapshots.flatMap((snapshot) => {
      const row = snapshot.data();
      return row ? [{ rowRef: snapshot.ref, row }] : [];
    }),
  };
}
