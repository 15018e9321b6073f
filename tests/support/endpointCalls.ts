import { randomUUID } from "node:crypto";

import { buildReport } from "./testTrip";
import { buildSailPlanRequest } from "./tripRequests";
import { HOUR_MS } from "../../domain/units";

/** Returns a valid call of each signed-in endpoint, in an order that leaves the account as it was. */
export function listEndpointCalls(skipper, now, pastTripId) {
  const { profile, vessels, contacts, checklist } = skipper.account;
  const { updatedAt, ...vessel } = { ...vessels[0], id: randomUUID() };
  const contact = { id: randomUUID(), name: "Lee Chan", mobile: "+447700900321" };
  const registration = buildSailPlanRequest(skipper, now);
  const tripId = registration.id;
  return [
    ["get", "getAccount", {}],
    ["post", "saveProfile", { name: profile.name, mobile: profile.mobile, assistanceNumber: null }],
    ["post", "acceptDisclaimer", {}],
    ["post", "saveVessel", vessel],
    ["post", "deleteVessel", { id: vessel.id }],
    ["post", "saveContact", contact],
    ["post", "deleteContact", { id: contact.id }],
    ["post", "reorderContacts", { ids: contacts.map(({ id }) => id) }],
    ["post", "saveChecklist", { items: checklist }],
    ["post", "registerTrip", registration],
    ["post", "postReports", { tripId, reports: [buildReport(now)], batteryPercent: 80 }],
    ["post", "updatePlan", { tripId, changedAt: now + 1, edit: { etaAt: now + 2 * HOUR_MS } }],
    ["post", "setFlagAlpha", { tripId, changedAt: now + 2, flagAlpha: true, position: null }],
    ["get", "getTrip", { tripId }],
    ["get", "getActiveTrip", {}],
    ["post", "endTrip", { tripId, endedAt: now + 3, finalReport: null }],
    ["post", "deleteTrip", { tripId }],
    ["get", "listTrips", {}],
    ["get", "getTripDetail", { tripId: pastTripId }],
    ["get", "getNearby", { category: "ports", lat: 50.8, lon: -1.1, radiusKm: 25 }],
  ];
}
