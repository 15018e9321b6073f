import { correctClientTime, isInFuture } from "./clientTime";
import type { TripDocument } from "./tripDocument";
import { isOverdue } from "../../../domain/trip/eta";
import { editableFieldSchema, type TripEdit } from "../../../domain/trip/planChange";

const MAX_FUTURE_CHANGED_AT_COUNT = 20;

/** An edit that arrives after its own ETA's alert time leaves the current alert in force. */
function reevaluateOverdueStatus(trip: TripDocument, now: number): TripDocument {
  if (trip.mode !== "sailPlan" || trip.status !== "overdue") return trip;
  return isOverdue(trip.etaAt, now) ? trip : { ...trip, status: "active", alertDeliveries: [] };
}

/** Applies each editable field of `edit`, unless an edit later than `clientChangedAt` has set it. */
export function applyEdit(
  trip: TripDocument,
  edit: TripEdit & { flagAlpha?: boolean },
  clientChangedAt: number,
  now: number,
): TripDocument {
  if (trip.futureChangedAts.includes(clientChangedAt)) return trip;

  const changedAt = correctClientTime(clientChangedAt, now);
  const futureChangedAts = isInFuture(clientChangedAt, now)
    ? [...trip.futureChangedAts, clientChangedAt].slice(-MAX_FUTURE_CHANGED_AT_COUNT)
    : trip.futureChangedAts;
  const fields = editableFieldSchema.options.filter(
    (field) => edit[field] !== undefined && changedAt >= trip.fieldChangedAt[field],
  );
  const editedTrip = {
    ...trip,
    ...Object.fromEntries(fields.map((field) => [field, edit[field]])),
    fieldChangedAt: {
      ...trip.fieldChangedAt,
      ...Object.fromEntries(fields.map((field) => [field, changedAt])),
    },
    futureChangedAts,
  };
  const hasNewEta =
    trip.mode === "sailPlan" && fields.includes("etaAt") && edit.etaAt !== trip.etaAt;
  return hasNewEta ? reevaluateOverdueStatus(editedTrip, now) : editedTrip;
}
