import { readOwnedTrip } from "./readOwnedTrip";
import { appendReports } from "./reportChunks";
import { selectLatestFix } from "./selectLatestFix";
import { toTripResponse } from "./toTrip";
import { getTripsRef } from "./tripDocument";
import { validateReports } from "./validateReports";
import type { PostReportsRequest, PostReportsResponse } from "../../../domain/trip/requests";
import type { RequestContext } from "../http/defineEndpoint";

export function postReports(
  context: RequestContext,
  { tripId, reports, latestReport, batteryPercent }: PostReportsRequest,
): Promise<PostReportsResponse> {
  const { firestore, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const trip = await readOwnedTrip(context, tripId, transaction);
    const { validReports, rejectedReports } = validateReports(reports, trip, now);
    const validLatestReports = validateReports([latestReport], trip, now).validReports;

    const update = {
      reportCount: await appendReports(firestore, transaction, trip, validReports),
      latestFix: selectLatestFix(trip.latestFix, [...validReports, ...validLatestReports]),
      batteryPercent: batteryPercent ?? trip.batteryPercent,
    };
    transaction.update(getTripsRef(firestore).doc(tripId), update);
    return { ...toTripResponse({ ...trip, ...update }), rejectedReports };
  });
}
