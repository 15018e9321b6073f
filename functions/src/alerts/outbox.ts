import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import type { Contact } from "../../../domain/account/account";
import type { TripNames } from "../../../domain/alerts/skipperOnVessel";

/**
 * `outbox/{tripId}_{contactId}`. All of a trip's texts to one contact pass through one row, so its
 * lease keeps them in order. The row holds no text: the trip's state at each attempt decides that.
 */
export type OutboxRow = {
  formatVersion: 1;
  userId: string;
  tripId: string;
  contact: Contact;
  /** For the follow-up to a trip that has been deleted. */
  names: TripNames;
  /** Null, like `pendingSince`, while the row has nothing to send. */
  nextAttemptAt: number | null;
  pendingSince: number | null;
  failureCount: number;
  // Absent until the first attempt. Only delivery writes these two fields.
  lease?: { id: string; expiresAt: number } | null;
  /** An overdue text may have reached the gateway, and no follow-up has. */
  mayHaveBeenAlerted?: boolean;
};

export type OutboxRowRef = DocumentReference<OutboxRow>;

export function getOutboxRef(firestore: Firestore) {
  return firestore.collection("outbox") as CollectionReference<OutboxRow>;
}

/** Returns the fields that make a row due at `now`. */
export function createSchedule(now: number) {
  return { nextAttemptAt: now, pendingSince: now, failureCount: 0 };
}

export async function readOutboxRowRefs(
  firestore: Firestore,
  transaction: Transaction,
  tripId: string,
): Promise<OutboxRowRef[]> {
  const rows = await transaction.get(getOutboxRef(firestore).where("tripId", "==", tripId));
  return rows.docs.map(({ ref }) => ref);
}

export function isRowDue({ nextAttemptAt, lease }: OutboxRow, now: number): boolean {
  const isLeased = lease ? lease.expiresAt > now : false;
  return nextAttemptAt !== null && nextAttemptAt <= now && !isLeased;
}

/** Keeps a row that has nothing to send only while its contact may still need a follow-up. */
export function writeIdleRow(transaction: Transaction, rowRef: OutboxRowRef, row: OutboxRow): void {
  if (row.mayHaveBeenAlerted) {
    transaction.set(rowRef, { ...row, nextAttemptAt: null, pendingSince: null, lease: null });
  } else {
    transaction.delete(rowRef);
  }
}
