import { buildSailPlanRequest } from "./tripRequests";
import { endTrip } from "../../api/trips/endTrip";
import { getTrip } from "../../api/trips/getTrip";
import { postReports } from "../../api/trips/postReports";
import { registerTrip } from "../../api/trips/registerTrip";
import { setFlagAlpha } from "../../api/trips/setFlagAlpha";
import { updatePlan } from "../../api/trips/updatePlan";
import { deleteUserTripData } from "../../functions/src/trips/deleteTripData";
import { readPlanChanges } from "../../functions/src/trips/planChanges";
import { readReports } from "../../functions/src/trips/reportChunks";

export function buildReport(recordedAt, lat = 50.76, lon = -1.3) {
  return [recordedAt, lat, lon, 8, 5.5];
}

/** Registers a sail plan on a test server, and returns its endpoints with the time filled in. */
export async function registerTestTrip({ clock, firestore }, skipper, overrides = {}) {
  const { api } = skipper;
  const request = buildSailPlanRequest(skipper, clock.now(), overrides);
  const tripId = request.id;
  await registerTrip(api, request);

  return {
    id: tripId,
    request,
    getTrip: async () => (await getTrip(api, tripId)).trip,
    updatePlan: (edit, changedAt = clock.now()) => updatePlan(api, { tripId, changedAt, edit }),
    setFlagAlpha: (flagAlpha, fields = {}) =>
      setFlagAlpha(api, { tripId, flagAlpha, changedAt: clock.now(), position: null, ...fields }),
    postReports: (reports, fields = {}) =>
      postReports(api, { tripId, reports, batteryPercent: null, ...fields }),
    endTrip: (fields = {}) =>
      endTrip(api, { tripId, endedAt: clock.now(), finalReport: null, ...fields }),
    readDocument: async () => (await firestore.doc(`trips/${tripId}`).get()).data(),
    readReports: () => readReports(firestore, tripId),
    readPlanChanges: () => readPlanChanges(firestore, tripId),
  };
}

/** Lets the tests of a file share one server and one skipper. The clock is not reset. */
export async function resetTrips({ firestore, gateway }, skipper) {
  Object.assign(gateway, { texts: [], beforeAccept: async () => {} });
  await deleteUserTripData(firestore, skipper.account.profile.id);
}
