import { selectDueTextKind } from "./dueText";
import type { LeasedText } from "./leaseDueTexts";
import { createSchedule, type OutboxRow, writeIdleRow } from "./outbox";
import { readTripOutbox } from "./readTripOutbox";
import type { SendOutcome } from "./smsGateway";
import type { AlertDelivery } from "../../../domain/trip/trip";
import { SECOND_MS } from "../../../domain/units";
import type { Dependencies } from "../dependencies";
import { getTripsRef, type SailPlanTripDocument } from "../trips/tripDocument";

const FIRST_RETRY_DELAY_MS = 20 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 160 * SECOND_MS;

const DELIVERY_STATUSES: Record<SendOutcome, AlertDelivery["status"]> = {
  accepted: "accepted",
  recipientRejected: "failed",
  notSent: "pending",
  unconfirmed: "pending",
};

type SendAttempt = LeasedText & { outcome: SendOutcome };

function isPossiblyAlertedAfter({ kind, outcome, wasPossiblyAlerted }: SendAttempt): boolean {
  if (kind === "followUp") return DELIVERY_STATUSES[outcome] === "pending";
  return wasPossiblyAlerted || outcome === "accepted" || outcome === "unconfirmed";
}

function createRetrySchedule({ failureCount }: OutboxRow, now: number) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return { nextAttemptAt: now + delayMs, failureCount: failureCount + 1 };
}

function applyAttemptToRow(row: OutboxRow, attempt: SendAttempt, now: number): OutboxRow {
  const shouldRetry = DELIVERY_STATUSES[attempt.outcome] === "pending";
  return {
    ...row,
    ...(shouldRetry ? createRetrySchedule(row, now) : createSchedule(now)),
    lease: null,
    mayHaveBeenAlerted: isPossiblyAlertedAfter(attempt),
  };
}

function applyAttemptsToTrip(
  trip: SailPlanTripDocument,
  results: { row: OutboxRow; attempt: SendAttempt }[],
): SailPlanTripDocument {
  const alertDeliveries = trip.alertDeliveries.map((delivery) => {
    const attempt = results.find(({ row }) => row.contact.id === delivery.contactId)?.attempt;
    if (attempt?.kind !== "overdue") return delivery;
    return { ...delivery, status: DELIVERY_STATUSES[attempt.outcome] };
  });
  return { ...trip, alertDeliveries };
}

/**
 * Releases the leases and updates `alertDeliveries`. A row stays due for a retry, or for the text
 * that a change to the trip during the send calls for.
 */
export async function recordSendOutcomes(
  { firestore, getCurrentTime }: Dependencies,
  tripId: string,
  attempts: SendAttempt[],
): Promise<void> {
  const now = await getCurrentTime();
  const rowRefs = attempts.map(({ rowRef }) => rowRef);
  await firestore.runTransaction(async (transaction) => {
    const { trip, rows } = await readTripOutbox(firestore, transaction, tripId, rowRefs);
    // A row whose lease has passed to another run is that run's to record.
    const results = rows.flatMap(({ rowRef, row }) => {
      const attempt = attempts.find(({ leaseId }) => leaseId === row.lease?.id);
      return attempt ? [{ rowRef, attempt, row: applyAttemptToRow(row, attempt, now) }] : [];
    });

    const updatedTrip = trip && applyAttemptsToTrip(trip, results);
    if (updatedTrip?.status === "overdue") {
      const { alertDeliveries } = updatedTrip;
      transaction.update(getTripsRef(firestore).doc(tripId), { alertDeliveries });
    }
    for (const { rowRef, row } of results) {
      if (selectDueTextKind(row, updatedTrip)) transaction.set(rowRef, row);
      else writeIdleRow(transaction, rowRef, row);
    }
  });
}
