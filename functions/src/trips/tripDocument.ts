import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";

import type { ChecklistItem, Profile } from "../../../domain/account/account";
import type { TrackSummary } from "../../../domain/history/pastTrip";
import type { PushMessage } from "../../../domain/push";
import type { Fix } from "../../../domain/track/fix";
import type { TripEdit } from "../../../domain/trip/planChange";
import type { Trip } from "../../../domain/trip/trip";

/** `trips/{tripId}`: the owner's view of the trip, and the fields that only the server reads. */
export type TripDocument = Trip & {
  formatVersion: 1;
  userId: string;
  skipper: Pick<Profile, "name" | "mobile">;
  /** Null after the end. */
  contactToken: string | null;
  checklist: ChecklistItem[];
  checkedItemIds: string[];
  /** The `changedAt` of the edit that set each field. */
  fieldChangedAt: Record<keyof TripEdit | "flagAlpha", number>;
  /** Recent `changedAt` values that were replaced by the server's time; they identify a retry. */
  futureChangedAts: number[];
  /** The last known position when Flag Alpha was raised. */
  flagAlphaFix: Fix | null;
  reportCount: number;
  pushMessage: PushMessage | null;
  /** Stays true after an extension or the end. */
  wasOverdue: boolean;
  /** Cached by `listTrips` once the trip has ended. */
  summary?: TrackSummary;
};

export type SailPlanTripDocument = Extract<TripDocument, { mode: "sailPlan" }>;

export function getTripsRef(firestore: Firestore) {
  return firestore.collection("trips") as CollectionReference<TripDocument>;
}

/** Exists while the user has a trip that has not ended. */
export function getActiveTripPointerRef(firestore: Firestore, userId: string) {
  return (firestore.collection("activeTrips") as CollectionReference<{ tripId: string }>).doc(
    userId,
  );
}

/** Keyed by token. A link outlives its trip, so that a revoked token differs from an unknown one. */
export function getTripLinksRef(firestore: Firestore) {
  return firestore.collection("tripLinks") as CollectionReference<{
    userId: string;
    tripId: string;
    kind: "share" | "contact";
  }>;
}

/** Keyed by trip id. A tombstone keeps a late upload from recreating a deleted trip. */
export function getDeletedTripsRef(firestore: Firestore) {
  return firestore.collection("deletedTrips") as CollectionReference<{ userId: string }>;
}

export async function readActiveTrip(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<TripDocument | null> {
  const pointer = (await transaction.get(getActiveTripPointerRef(firestore, userId))).data();
  if (!pointer) return null;
  return (await transaction.get(getTripsRef(firestore).doc(pointer.tripId))).data() ?? null;
}
