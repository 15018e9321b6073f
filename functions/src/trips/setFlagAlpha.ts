import { applyEdit } from "./applyEdit";
import { mutateTrip } from "./mutateTrip";
import { selectLatestFix } from "./selectLatestFix";
import { validateReports } from "./validateReports";
import type { SetFlagAlphaRequest, TripResponse } from "../../../domain/trip/requests";
import type { RequestContext } from "../http/defineEndpoint";

export function setFlagAlpha(
  context: RequestContext,
  { tripId, changedAt, flagAlpha, position }: SetFlagAlphaRequest,
): Promise<TripResponse> {
  return mutateTrip(context, tripId, (trip) => {
    const { validReports } = validateReports([position], trip, context.now);
    const latestFix = selectLatestFix(trip.latestFix, validReports);
    const editedTrip = { ...applyEdit(trip, { flagAlpha }, changedAt, context.now), latestFix };
    if (editedTrip.flagAlpha === trip.flagAlpha) return editedTrip;
    return { ...editedTrip, flagAlphaFix: flagAlpha ? latestFix : null };
  });
}
