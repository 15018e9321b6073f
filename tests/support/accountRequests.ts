import { randomUUID } from "node:crypto";

export const PROFILE_REQUEST = {
  name: "Jo Marsh",
  mobile: "+447700900123",
  assistanceNumber: null,
};

export function buildVesselRequest(overrides = {}) {
  return {
    id: randomUUID(),
    name: "Puffin",
    type: "kayak",
    lengthM: 5.2,
    hullColour: "Yellow",
    sailNumber: null,
    callSign: null,
    mmsi: null,
    beaconHexId: null,
    ...overrides,
  };
}

export function buildContactRequest(overrides = {}) {
  return { id: randomUUID(), name: "Lee Chan", mobile: "+447700900321", ...overrides };
}
