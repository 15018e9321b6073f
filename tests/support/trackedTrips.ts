import { HOUR_MS, MINUTE_MS } from "../../domain/units";

/** 16:00 BST. */
export const STARTED_AT = Date.parse("2027-06-12T15:00:00Z");

export const TERN = {
  id: "0b0e3c52-6f0c-4d0b-9d55-0d1f6b1c7a01",
  name: "Tern",
  type: "sailingBoat",
  lengthM: 7.5,
  hullColour: "White",
  sailNumber: null,
  callSign: "MXAB7",
  mmsi: "235099999",
  beaconHexId: null,
  updatedAt: STARTED_AT,
};

export const CONTACTS = [
  { id: "0b0e3c52-6f0c-4d0b-9d55-0d1f6b1c7a02", name: "Sam Marsh", mobile: "+447700900456" },
  { id: "0b0e3c52-6f0c-4d0b-9d55-0d1f6b1c7a03", name: "Priya Nair", mobile: "+447700900789" },
];

export const SOLENT_FIX = {
  lat: 50.759,
  lon: -1.218,
  recordedAt: STARTED_AT + 32 * MINUTE_MS,
  accuracyM: 8,
  speedKn: 5.8,
};

/** Returns the argument of `tracker.startTrip` for Portsmouth to Cowes, due one hour after `now`. */
export function buildSailPlanStart(vessel, now, planOverrides = {}) {
  const plan = {
    vesselId: vessel.id,
    activity: "sailing",
    personsOnBoard: 2,
    start: { lat: 50.785, lon: -1.108, name: "Portsmouth" },
    waypoint: null,
    destination: { lat: 50.771, lon: -1.295, name: "Cowes" },
    departureAt: now,
    etaAt: now + HOUR_MS,
    speedKn: 6,
    timeOnSiteMin: 0,
    note: "",
    ...planOverrides,
  };
  return { mode: "sailPlan", intervalSec: 300, plan, vessel, checkedItemIds: [] };
}

/** Returns a registered sail plan that started at `STARTED_AT`. */
export function buildActiveTrip(overrides = {}) {
  return {
    ...buildSailPlanStart(TERN, STARTED_AT).plan,
    id: "0b0e3c52-6f0c-4d0b-9d55-0d1f6b1c7a04",
    mode: "sailPlan",
    status: "active",
    startedAt: STARTED_AT,
    endedAt: null,
    timeZone: "Europe/London",
    intervalSec: 300,
    shareToken: "token",
    latestFix: SOLENT_FIX,
    vessel: TERN,
    recipients: CONTACTS,
    ...overrides,
  };
}
