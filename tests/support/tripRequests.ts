import { randomUUID } from "node:crypto";

import { HOUR_MS } from "../../domain/units";

/** Returns the registration of a track-only trip that starts at `now`. */
export function buildTrackOnlyRequest(now, overrides = {}) {
  return {
    mode: "trackOnly",
    id: randomUUID(),
    startedAt: now,
    changedAt: now,
    endedAt: null,
    timeZone: "Europe/London",
    intervalSec: 300,
    flagAlpha: false,
    ...overrides,
  };
}

/** Returns the registration of a plan from Portsmouth to Cowes, due one hour after `now`. */
export function buildSailPlanRequest(skipper, now, overrides = {}) {
  return {
    ...buildTrackOnlyRequest(now),
    mode: "sailPlan",
    vesselId: skipper.account.vessels[0].id,
    activity: "sailing",
    personsOnBoard: 2,
    start: { lat: 50.79, lon: -1.108, name: "Portsmouth" },
    waypoint: null,
    destination: { lat: 50.766, lon: -1.298, name: "Cowes" },
    departureAt: now,
    etaAt: now + HOUR_MS,
    speedKn: 7.4,
    timeOnSiteMin: 0,
    note: "",
    checkedItemIds: [],
    ...overrides,
  };
}
