import { applyEdit } from "./applyEdit";
import { applyEnd } from "./applyEnd";
import { assertEtaWithinLimit } from "./assertEtaWithinLimit";
import type { TripDocument } from "./tripDocument";
import type { TripEdit } from "../../../domain/trip/planChange";
import type { RegisterTripRequest } from "../../../domain/trip/requests";
import { HttpError } from "../http/httpError";

/** Returns the edits that `request` includes, each with its own time. */
function listEdits(request: RegisterTripRequest): { changedAt: number; edit: TripEdit }[] {
  if (!request.fieldChangedAt) return [{ changedAt: request.changedAt, edit: request }];
  const fieldChangedAt: Record<string, number> = request.fieldChangedAt;
  return [...new Set(Object.values(fieldChangedAt))].map((changedAt) => ({
    changedAt,
    edit: Object.fromEntries(
      Object.entries(request).filter(([field]) => fieldChangedAt[field] === changedAt),
    ),
  }));
}

/**
 * After a lost response, the phone registers again with the edits and the End made since. Its other
 * fields are ignored, because the website or another phone may have changed them in between.
 */
export function applyRegistration(
  trip: TripDocument,
  request: RegisterTripRequest,
  now: number,
): TripDocument {
  if (request.mode !== trip.mode) {
    throw new HttpError("invalidRequest", `mode is ${request.mode}; expected ${trip.mode}`);
  }
  const editedTrip = listEdits(request).reduce(
    (previous, { edit, changedAt }) => applyEdit(previous, edit, changedAt, now),
    trip,
  );
  if (request.endedAt !== null) return applyEnd(editedTrip, request.endedAt, now);
  if (request.mode === "sailPlan") assertEtaWithinLimit(request.etaAt, now);
  return editedTrip;
}
