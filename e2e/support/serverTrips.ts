import { endTrip } from "../../api/trips/endTrip";
import { getActiveTrip } from "../../api/trips/getActiveTrip";
import { postReports } from "../../api/trips/postReports";
import { registerTrip } from "../../api/trips/registerTrip";
import { updatePlan } from "../../api/trips/updatePlan";
import { FUNCTIONS_URL } from "../../dev/config";
import { getServerState, runOverdueCheck } from "../../dev/simulatorClient";
import { generateTrack } from "../../dev/tracks/generateTrack";
import { encodeReport } from "../../domain/track/reportCodec";
import { buildFollowerUrl } from "../../domain/trip/followerUrl";
import { MINUTE_MS } from "../../domain/units";
import { buildSailPlanRequest, buildTrackOnlyRequest } from "../../tests/support/tripRequests";

const SOLENT_ROUTE = [
  { lat: 50.79, lon: -1.108 },
  { lat: 50.775, lon: -1.105 },
  { lat: 50.76, lon: -1.15 },
  { lat: 50.772, lon: -1.298 },
];

export async function getServerTime() {
  return (await getServerState()).offsetMs + Date.now();
}

/**
 * Registers, without the app, a trip that started `elapsedMin` ago and reported once a minute for
 * `reportedMin`. A sail plan is due 60 minutes after its start.
 */
export async function registerServerTrip(
  skipper,
  { mode = "sailPlan", elapsedMin = 35, reportedMin = 35, ...overrides } = {},
) {
  const { api } = skipper;
  const startAt = (await getServerTime()) - elapsedMin * MINUTE_MS;
  const { trip } = await registerTrip(
    api,
    mode === "sailPlan"
      ? buildSailPlanRequest(skipper, startAt, overrides)
      : buildTrackOnlyRequest(startAt, overrides),
  );
  const tripId = trip.id;
  const fixes = generateTrack({ route: SOLENT_ROUTE, speedKn: 7, startAt, periodMs: MINUTE_MS });
  const postFixes = (newFixes) =>
    postReports(api, { tripId, reports: newFixes.map(encodeReport), batteryPercent: 64 });
  await postFixes(fixes.slice(0, reportedMin));

  return {
    ...trip,
    fixes,
    shareUrl: buildFollowerUrl(FUNCTIONS_URL, trip.shareToken),
    postFixes,
    editPlan: async (edit) => updatePlan(api, { tripId, changedAt: await getServerTime(), edit }),
  };
}

/** Registers a sail plan that is 40 minutes overdue. `contactUrl` is the link in its overdue text. */
export async function registerOverdueTrip(skipper, overrides = {}) {
  // Alerts that are due for earlier tests' trips would be mistaken for this one's.
  await runOverdueCheck();
  const trip = await registerServerTrip(skipper, { elapsedMin: 100, ...overrides });
  await runOverdueCheck();
  const { log } = await getServerState();
  const [contactUrl] = /http\S+/.exec(log.findLast(({ kind }) => kind === "text").text);
  return { ...trip, contactUrl };
}

export async function endActiveTrip({ api }) {
  const trip = await getActiveTrip(api);
  if (!trip) return;
  await endTrip(api, { tripId: trip.id, endedAt: await getServerTime(), finalReport: null });
}
