import { applyEdit } from "./applyEdit";
import { assertEtaWithinLimit } from "./assertEtaWithinLimit";
import { correctClientTime } from "./clientTime";
import { mutateTrip } from "./mutateTrip";
import type { TripResponse, UpdatePlanRequest } from "../../../domain/trip/requests";
import type { Trip } from "../../../domain/trip/trip";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

function assertValidEdit(trip: Trip, { edit, changedAt }: UpdatePlanRequest, now: number): void {
  const planField = Object.keys(edit).find((field) => field !== "intervalSec");
  if (trip.mode === "trackOnly" && planField) {
    throw new HttpError("invalidRequest", `edit.${planField} does not apply to a track-only trip`);
  }
  if (edit.etaAt === undefined) return;

  // The comparison is not with `now`, because an offline edit can arrive after its ETA.
  if (edit.etaAt <= correctClientTime(changedAt, now)) {
    throw new HttpError(
      "invalidRequest",
      `edit.etaAt is ${edit.etaAt}; it must be after changedAt, ${changedAt}`,
    );
  }
  assertEtaWithinLimit(edit.etaAt, now);
}

export function updatePlan(
  context: RequestContext,
  request: UpdatePlanRequest,
): Promise<TripResponse> {
  return mutateTrip(context, request.tripId, (trip) => {
    assertValidEdit(trip, request, context.now);
    return applyEdit(trip, request.edit, request.changedAt, context.now);
  });
}
