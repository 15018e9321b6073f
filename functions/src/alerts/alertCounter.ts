import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";

import { LIMITS } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/units";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

type CounterContext = Pick<RequestContext, "firestore" | "userId" | "now">;

/** Separate from the trips, so that deleting a trip does not reset the daily limit. */
export function getAlertCounterRef(firestore: Firestore, userId: string) {
  return (
    firestore.collection("alertCounters") as CollectionReference<{ alertTimes: number[] }>
  ).doc(userId);
}

/** Returns when the user's trips were marked overdue in the 24 hours before `now`. */
export async function readRecentAlertTimes(
  { firestore, userId, now }: CounterContext,
  transaction: Transaction,
): Promise<number[]> {
  const counter = (await transaction.get(getAlertCounterRef(firestore, userId))).data();
  return (counter?.alertTimes ?? []).filter((alertTime) => alertTime > now - DAY_MS);
}

export async function assertBelowAlertLimit(
  context: CounterContext,
  transaction: Transaction,
): Promise<void> {
  const alertCount = (await readRecentAlertTimes(context, transaction)).length;
  if (alertCount >= LIMITS.overdueAlertsPerDay) {
    throw new HttpError(
      "alertLimitReached",
      `The account has had ${alertCount} overdue alerts in 24 hours; the maximum is ${LIMITS.overdueAlertsPerDay}`,
    );
  }
}
