import { describeMonitoringStatus } from "./describeMonitoringStatus";
import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { buildActiveTrip, CONTACTS, STARTED_AT } from "../../../tests/support/trackedTrips";

const trip = buildActiveTrip();
const alert = { etaAt: trip.etaAt, alertAt: trip.etaAt + 15 * MINUTE_MS, recipients: CONTACTS };
const pendingEtaAt = trip.etaAt + HOUR_MS;
const endedTrip = { ...trip, endedAt: STARTED_AT };

function describeStatus(status, { now = STARTED_AT, ...overrides } = {}) {
  return describeMonitoringStatus({ trip, status, isEndAcknowledged: false, ...overrides }, now);
}

it("says who gets a text and when", () => {
  expect(describeStatus({ kind: "monitored", alert })).toMatchObject({
    title: "Sail plan registered",
    message: "Sam and Priya get a text at 17:15 unless you end the trip.",
  });
});

it("names the day of an alert that is not today", () => {
  const { message } = describeStatus(
    { kind: "monitored", alert },
    { now: STARTED_AT - 24 * HOUR_MS },
  );

  expect(message).toContain("17:15 tomorrow");
});

it("warns once the ETA has passed", () => {
  expect(describeStatus({ kind: "monitored", alert }, { now: alert.etaAt + 1 }).tone).toBe(
    "warning",
  );
});

it("warns that an unregistered plan past its ETA can alert as soon as it is sent", () => {
  const { message } = describeStatus({ kind: "registrationPending" }, { now: trip.etaAt + 1 });

  expect(message).toContain("after 17:15, your contacts get an overdue text at once");
});

it("keeps the acknowledged alert time while a new ETA is unsent", () => {
  expect(describeStatus({ kind: "changePending", alert, pendingEtaAt })).toMatchObject({
    title: "New ETA (18:00) not sent yet",
    message: expect.stringContaining("text at 17:15"),
  });
});

it("says only that contacts may have been texted when the server has not confirmed it", () => {
  const status = { kind: "overdue", alert, pendingEtaAt: null, deliveries: null };

  expect(describeStatus(status).message).toBe(
    "Sam and Priya may have had an overdue text at 17:15.",
  );
});

it("warns that an unsent end can still alert", () => {
  expect(describeStatus({ kind: "endPending", alert }, { trip: endedTrip }).message).toBe(
    "Until the end is sent, Sam and Priya may still be alerted at 17:15.",
  );
});

it("warns that an unsent end can alert even if the registration was never acknowledged", () => {
  const { message } = describeStatus({ kind: "endPending", alert: null }, { trip: endedTrip });

  expect(message).toContain("may still be alerted");
});

it("stops warning once the end is acknowledged and only reports remain", () => {
  const overrides = { trip: endedTrip, isEndAcknowledged: true, pendingReportCount: 3 };

  expect(describeStatus({ kind: "endPending", alert: null }, overrides).title).toBe("Trip ended");
});

it("gives the cause of a refused registration and says that nobody will be alerted", () => {
  const rejection = { request: "registration", code: "vesselNotFound" };

  expect(describeStatus({ kind: "rejected", alert: null, rejection }).message).toBe(
    "Nobody will be alerted for this trip. That vessel is no longer in your account.",
  );
});

it("says that the acknowledged alert stands after a refused edit", () => {
  const rejection = { request: "edit", code: "etaTooFar" };

  expect(describeStatus({ kind: "rejected", alert, rejection }).message).toContain("text at 17:15");
});

it("warns that a refused end can still alert", () => {
  const status = {
    kind: "rejected",
    alert,
    rejection: { request: "end", code: "unauthenticated" },
  };

  expect(describeStatus(status, { trip: endedTrip }).message).toContain("may still be alerted");
});

it.each([
  ["unregisteredPlan", { kind: "registrationPending" }],
  ["unregisteredPlan", { kind: "trackOnly", isRegistered: false }],
  ["updatedPlan", { kind: "changePending", alert, pendingEtaAt: null }],
  ["unsentEta", { kind: "changePending", alert, pendingEtaAt }],
  ["unsentEta", { kind: "overdue", alert, pendingEtaAt, deliveries: null }],
  ["runningLate", { kind: "overdue", alert, pendingEtaAt: null, deliveries: [] }],
  ["unsentEnd", { kind: "endPending", alert }],
])("offers the %s text in pending state %#", (expected, status) => {
  expect(describeStatus(status).contactText).toBe(expected);
});
