import { isDeepStrictEqual } from "node:util";

import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";

import { getTripsRef, type TripDocument } from "./tripDocument";
import { type PlanChange, planChangeSchema } from "../../../domain/trip/planChange";

function getPlanChangesRef(firestore: Firestore, tripId: string) {
  return getTripsRef(firestore)
    .doc(tripId)
    .collection("planChanges") as CollectionReference<PlanChange>;
}

/** Logs one PlanChange for each plan field that differs between `previous` and `next`. */
export function writePlanChanges(
  firestore: Firestore,
  transaction: Transaction,
  previous: TripDocument,
  next: TripDocument,
): void {
  if (previous.mode !== "sailPlan" || next.mode !== "sailPlan") return;

  for (const field of planChangeSchema.shape.field.options) {
    if (isDeepStrictEqual(previous[field], next[field])) continue;
    const changedAt = next.fieldChangedAt[field];
    const id = `${changedAt}-${field}`;
    transaction.set(getPlanChangesRef(firestore, next.id).doc(id), {
      id,
      field,
      oldValue: JSON.stringify(previous[field]),
      newValue: JSON.stringify(next[field]),
      changedAt,
    });
  }
}

/** Returns the trip's plan changes, oldest first. */
export async function readPlanChanges(firestore: Firestore, tripId: string): Promise<PlanChange[]> {
  const changes = await getPlanChangesRef(firestore, tripId).orderBy("changedAt").get();
  return changes.docs.map((change) => change.data());
}
