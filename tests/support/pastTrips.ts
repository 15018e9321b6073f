import { buildSailPlanRequest } from "./tripRequests";
import { registerTrip } from "../../api/trips/registerTrip";
import { uploadTrack } from "../../dev/seed/uploadTrack";
import { offsetPosition } from "../../domain/geo/geodesy";
import { HOUR_MS, SECOND_MS } from "../../domain/units";

/** Returns the fixes of a boat that sets off due east at 6 kn: 0.025 nm in each 15 s. */
export function buildStraightTrack({
  fixCount,
  startAt = Date.parse("2027-06-12T10:00:00Z"),
  from = { lat: 50.76, lon: -1.25 },
  periodMs = 15 * SECOND_MS,
}) {
  return Array.from({ length: fixCount }, (_, index) => ({
    ...offsetPosition(from, (6 * index * periodMs) / HOUR_MS, 90),
    recordedAt: startAt + index * periodMs,
    accuracyM: 8,
    speedKn: 6,
  }));
}

/** Registers a sail plan that ended an hour after `startedAt`, and returns the request. */
export async function createPastTrip(skipper, startedAt, { fixes = [], ...overrides } = {}) {
  const request = buildSailPlanRequest(skipper, startedAt, {
    endedAt: startedAt + HOUR_MS,
    ...overrides,
  });
  await registerTrip(skipper.api, request);
  await uploadTrack(skipper.api, request.id, fixes);
  return request;
}
