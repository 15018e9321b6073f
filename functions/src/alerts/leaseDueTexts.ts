import { randomUUID } from "node:crypto";

import { buildDueText, selectDueTextKind, type TextKind } from "./dueText";
import { isRowDue, type OutboxRowRef, writeIdleRow } from "./outbox";
import { readTripOutbox } from "./readTripOutbox";
import { SECOND_MS } from "../../../domain/units";
import type { Dependencies } from "../dependencies";

/** Also the scheduled function's timeout, so a lease expires only after its holder has stopped. */
export const LEASE_DURATION_SEC = 120;

export type LeasedText = {
  rowRef: OutboxRowRef;
  leaseId: string;
  kind: TextKind;
  mobile: string;
  text: string;
  /** The row's `mayHaveBeenAlerted` before this attempt. */
  wasPossiblyAlerted: boolean;
};

/** Rechecks the trip, and leases each of `rowRefs` that is due and has a text to send. */
export async function leaseDueTexts(
  { firestore, getCurrentTime, getFunctionsUrl }: Dependencies,
  tripId: string,
  rowRefs: OutboxRowRef[],
): Promise<LeasedText[]> {
  const now = await getCurrentTime();
  return firestore.runTransaction(async (transaction) => {
    const { trip, rows } = await readTripOutbox(firestore, transaction, tripId, rowRefs);
    const leasedTexts: LeasedText[] = [];

    for (const { rowRef, row } of rows) {
      if (!isRowDue(row, now)) continue;
      const kind = selectDueTextKind(row, trip);
      if (!kind) {
        writeIdleRow(transaction, rowRef, row);
        continue;
      }

      // An alert goes to the contact's current number, and a follow-up to the alerted one.
      const currentContact = trip?.recipients.find(({ id }) => id === row.contact.id);
      const contact = kind === "overdue" && currentContact ? currentContact : row.contact;
      const lease = { id: randomUUID(), expiresAt: now + LEASE_DURATION_SEC * SECOND_MS };
      // `mayHaveBeenAlerted` is set before the send, because a crash can lose the send's outcome.
      const leasedRow = { ...row, contact, lease, mayHaveBeenAlerted: true };
      transaction.set(rowRef, leasedRow);
      leasedTexts.push({
        rowRef,
        leaseId: lease.id,
        kind,
        mobile: contact.mobile,
        text: buildDueText(leasedRow, trip, getFunctionsUrl(), now),
        wasPossiblyAlerted: row.mayHaveBeenAlerted ?? false,
      });
    }
    return leasedTexts;
  });
}
