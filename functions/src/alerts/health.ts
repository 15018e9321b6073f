import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { getOutboxRef } from "./outbox";
import { MINUTE_MS } from "../../../domain/units";
import { HttpError } from "../http/httpError";

const MAX_DELAY_MIN = 5;

/** `succeededAt` is the time of the last check that marked every due trip. */
export function getHeartbeatRef(firestore: Firestore) {
  return firestore.doc("health/overdueCheck") as DocumentReference<{ succeededAt: number }>;
}

/** Throws `alertsDelayed` if the overdue check has stopped or a text is stuck in the outbox. */
export async function assertAlertsOnTime(firestore: Firestore, now: number): Promise<void> {
  const thresholdAt = now - MAX_DELAY_MIN * MINUTE_MS;
  const [heartbeat, stuckRows] = await Promise.all([
    getHeartbeatRef(firestore).get(),
    getOutboxRef(firestore).where("pendingSince", "<", thresholdAt).select().limit(1).get(),
  ]);

  if ((heartbeat.data()?.succeededAt ?? 0) < thresholdAt) {
    throw new HttpError(
      "alertsDelayed",
      `The overdue check has not succeeded for more than ${MAX_DELAY_MIN} minutes`,
    );
  }
  if (!stuckRows.empty) {
    throw new HttpError(
      "alertsDelayed",
      `A text has been pending for more than ${MAX_DELAY_MIN} minutes`,
    );
  }
}
