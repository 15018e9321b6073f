import { buildSailPlanRequest } from "./tripRequests";
import { endTrip } from "../../api/trips/endTrip";
import { postReports } from "../../api/trips/postReports";
import { registerTrip } from "../../api/trips/registerTrip";
import { LIMITS } from "../../domain/limits";
import { buildFollowerUrl } from "../../domain/trip/followerUrl";
import { DAY_MS } from "../../domain/units";
import { getTripsRef } from "../../functions/src/trips/tripDocument";

/** Registers a sail plan that started a day ago and is due in an hour, and returns its two links. */
export async function registerFollowedTrip(server, skipper, overrides = {}) {
  const { api } = skipper;
  const now = server.clock.now();
  const request = buildSailPlanRequest(skipper, now, { startedAt: now - DAY_MS, ...overrides });
  const tripId = request.id;
  await registerTrip(api, request);
  const tripDocument = (await getTripsRef(server.firestore).doc(tripId).get()).data();

  return {
    tripId,
    shareUrl: buildFollowerUrl(server.functionsUrl, tripDocument.shareToken),
    contactUrl: buildFollowerUrl(server.functionsUrl, tripDocument.contactToken),
    endTrip: () => endTrip(api, { tripId, endedAt: server.clock.now(), finalReport: null }),
    async postReports(allReports) {
      for (let index = 0; index < allReports.length; index += LIMITS.reportsPerRequest) {
        const reports = allReports.slice(index, index + LIMITS.reportsPerRequest);
        await postReports(api, { tripId, reports, batteryPercent: 64 });
      }
    },
  };
}

export async function fetchText(url) {
  return (await fetch(url)).text();
}

/** Returns the body of the poll that follows `firstUpdate`, or without it of the first poll. */
export function fetchPollBody(pageUrl, firstUpdate = undefined) {
  const revision = firstUpdate?.replacement.view.revision ?? "";
  return fetchText(`${pageUrl}/updates?cursor=${firstUpdate?.cursor ?? 0}&revision=${revision}`);
}
