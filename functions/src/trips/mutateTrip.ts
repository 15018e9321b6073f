import { writePlanChanges } from "./planChanges";
import { readOwnedTrip } from "./readOwnedTrip";
import { appendReports } from "./reportChunks";
import { selectLatestFix } from "./selectLatestFix";
import { toTripResponse } from "./toTrip";
import { getActiveTripPointerRef, getTripsRef, type TripDocument } from "./tripDocument";
import { validateReports } from "./validateReports";
import type { TripResponse } from "../../../domain/trip/requests";
import { assertBelowAlertLimit } from "../alerts/alertCounter";
import { createSchedule, readOutboxRowRefs } from "../alerts/outbox";
import type { RequestContext } from "../http/defineEndpoint";

/**
 * Applies `mutate` to the caller's trip, unless it has ended. The same transaction stores the valid
 * `uncheckedReports` and all that follows from the change: plan changes, follow-up texts and the
 * release of the active trip pointer.
 */
export function mutateTrip(
  context: RequestContext,
  tripId: string,
  mutate: (trip: TripDocument) => TripDocument,
  uncheckedReports: unknown[] = [],
): Promise<TripResponse> {
  const { firestore, userId, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const previous = await readOwnedTrip(context, tripId, transaction);
    if (previous.status === "ended") return toTripResponse(previous);

    const mutated = mutate(previous);
    const isAlertResolved = previous.status === "overdue" && mutated.status !== "overdue";
    if (isAlertResolved && mutated.status === "active") {
      await assertBelowAlertLimit(context, transaction);
    }
    const followUpRowRefs = isAlertResolved
      ? await readOutboxRowRefs(firestore, transaction, tripId)
      : [];

    const { validReports } = validateReports(uncheckedReports, mutated, now);
    const next = {
      ...mutated,
      latestFix: selectLatestFix(mutated.latestFix, validReports),
      reportCount: await appendReports(firestore, transaction, mutated, validReports),
    };

    transaction.update(getTripsRef(firestore).doc(tripId), next);
    writePlanChanges(firestore, transaction, previous, next);
    for (const rowRef of followUpRowRefs) transaction.update(rowRef, createSchedule(now));
    if (next.status === "ended") transaction.delete(getActiveTripPointerRef(firestore, userId));
    return toTripResponse(next);
  });
}
