import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { FAULTS } from "../../../tests/support/faultyNetwork";
import { flushPromises, START_AT, startTracker } from "../../../tests/support/trackerHarness";

const ETA_AT = START_AT + HOUR_MS;
const LATER_ETA_AT = START_AT + 3 * HOUR_MS;

describe("monitoring status", () => {
  it("is registrationPending for a plan started offline", async () => {
    const app = await startTracker({ state: { isConnected: false } });

    await app.startTrip();

    expect(app.getStatus()).toEqual({ kind: "registrationPending" });
  });

  it("names the recipients and the alert time once registered", async () => {
    const app = await startTracker();

    await app.startTrip();

    expect(app.getStatus()).toMatchObject({
      kind: "monitored",
      alert: { alertAt: ETA_AT + 15 * MINUTE_MS, recipients: [{ name: "Sam Marsh" }] },
    });
  });

  it("keeps the old ETA when the response to an edit is lost", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.failOnce("updatePlan", FAULTS.loseResponse);

    await app.runAction("editTrip", { etaAt: LATER_ETA_AT });

    expect(app.getStatus()).toMatchObject({
      kind: "changePending",
      alert: { etaAt: ETA_AT },
      pendingEtaAt: LATER_ETA_AT,
    });
  });

  it("keeps the alert when the response to End is lost", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.failOnce("endTrip", FAULTS.loseResponse);

    await app.runAction("endTrip");

    expect(app.getState().endedTrips).toMatchObject([
      { status: { kind: "endPending", alert: { etaAt: ETA_AT } }, isEndAcknowledged: false },
    ]);
  });

  it("becomes overdue offline when the alert time passes", async () => {
    const app = await startTracker();
    await app.startTrip({ etaAt: START_AT + MINUTE_MS });
    await app.setPhoneState({ isConnected: false });

    await app.advanceTime(16 * MINUTE_MS + 1);

    expect(app.getStatus()).toMatchObject({ kind: "overdue", deliveries: null });
  });

  it("follows the overdue texts until none is pending", async () => {
    const app = await startTracker();
    const serverTrip = app.server.trips.get(await app.startTrip({ etaAt: START_AT + MINUTE_MS }));
    const delivery = { contactId: serverTrip.recipients[0].id, name: "Sam", status: "pending" };
    Object.assign(serverTrip, { status: "overdue", alertDeliveries: [delivery] });
    await app.advanceTime(17 * MINUTE_MS);

    delivery.status = "failed";
    await app.advanceTime(30 * SECOND_MS);

    expect(app.getStatus()).toMatchObject({ kind: "overdue", deliveries: [{ status: "failed" }] });
  });
});

describe("pending changes", () => {
  it("registers an offline trip with its edits, flag and end in one request", async () => {
    const app = await startTracker({ state: { isConnected: false } });
    await app.startTrip();
    await app.runAction("editTrip", { etaAt: LATER_ETA_AT });
    await app.runAction("setFlagAlpha", true);
    await app.runAction("endTrip");

    await app.setPhoneState({ isConnected: true });

    expect(app.network.listBodies("registerTrip")).toMatchObject([
      { etaAt: LATER_ETA_AT, flagAlpha: true, endedAt: START_AT },
    ]);
  });

  it("ends the server's trip after a lost registration response", async () => {
    const app = await startTracker();
    app.network.failOnce("registerTrip", FAULTS.loseResponse);
    const tripId = await app.startTrip();

    await app.runAction("endTrip");

    expect(app.server.trips.get(tripId).status).toBe("ended");
  });

  it.each(["registerTrip", "updatePlan"])("sends an edit made during %s", async (endpoint) => {
    const app = await startTracker();
    const releaseRequest = app.network.holdOnce(endpoint);
    const tripId = await app.startTrip();
    await app.runAction("editTrip", { etaAt: ETA_AT + HOUR_MS });

    await app.runAction("editTrip", { etaAt: LATER_ETA_AT });
    releaseRequest();
    await flushPromises();

    expect(app.server.trips.get(tripId).etaAt).toBe(LATER_ETA_AT);
  });

  it("sends the latest ETA first, and never the ETA that it replaced", async () => {
    const app = await startTracker();
    await app.startTrip();
    await app.setPhoneState({ isConnected: false });
    await app.runAction("editTrip", { etaAt: START_AT + MINUTE_MS, personsOnBoard: 3 });
    await app.runAction("editTrip", { etaAt: LATER_ETA_AT });

    await app.setPhoneState({ isConnected: true });

    expect(app.network.listBodies("updatePlan").map(({ edit }) => edit)).toEqual([
      { etaAt: LATER_ETA_AT },
      { personsOnBoard: 3 },
    ]);
  });

  it("retries End on a headless location event during a long backoff", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    await app.setPhoneState({ isConnected: false });
    await app.runAction("endTrip");
    await app.runLocationTask(10 * MINUTE_MS, 30 * SECOND_MS);

    await app.restartApp({ isConnected: true, isInForeground: false });
    await app.runLocationTask(30 * SECOND_MS, 30 * SECOND_MS);

    expect(app.server.trips.get(tripId).status).toBe("ended");
  });

  it("ends a trip and then registers the one that was started behind its unsent End", async () => {
    const app = await startTracker();
    await app.startTrip();
    await app.setPhoneState({ isConnected: false });
    await app.runAction("endTrip");
    await app.startTrip();

    await app.restartApp({ isConnected: true });

    expect([...app.server.trips.values()]).toMatchObject([
      { status: "ended", shareToken: null },
      { status: "active" },
    ]);
  });

  it("refuses a second trip while one is active", async () => {
    const app = await startTracker();
    await app.startTrip();

    await expect(app.startTrip()).rejects.toMatchObject({ code: "tripAlreadyActive" });
  });
});

describe("changes made elsewhere", () => {
  it("follows a new ETA when the app opens", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    await app.setPhoneState({ isInForeground: false });
    app.server.updatePlan({ tripId, changedAt: app.now, edit: { etaAt: LATER_ETA_AT } });

    await app.setPhoneState({ isInForeground: true });

    expect(app.getStatus()).toMatchObject({ kind: "monitored", alert: { etaAt: LATER_ETA_AT } });
  });

  it("drops an offline edit that a later edit has superseded", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    await app.setPhoneState({ isConnected: false });
    await app.runAction("editTrip", { etaAt: ETA_AT + HOUR_MS });
    await app.advanceTime(MINUTE_MS);
    app.server.updatePlan({ tripId, changedAt: app.now, edit: { etaAt: LATER_ETA_AT } });

    await app.setPhoneState({ isConnected: true });

    expect(app.getStatus()).toMatchObject({ kind: "monitored", alert: { etaAt: LATER_ETA_AT } });
  });

  it("keeps a new ETA when a registration with a later Flag Alpha is repeated", async () => {
    const app = await startTracker();
    app.network.failOnce("registerTrip", FAULTS.loseResponse);
    const tripId = await app.startTrip();
    await app.setPhoneState({ isConnected: false });
    await app.advanceTime(MINUTE_MS);
    app.server.updatePlan({ tripId, changedAt: app.now, edit: { etaAt: LATER_ETA_AT } });
    await app.advanceTime(MINUTE_MS);
    await app.runAction("setFlagAlpha", true);

    await app.setPhoneState({ isConnected: true });

    expect(app.server.trips.get(tripId)).toMatchObject({ etaAt: LATER_ETA_AT, flagAlpha: true });
  });

  it("stops tracking and tells the skipper when the trip was ended", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    app.server.endTrip({ tripId, endedAt: app.now, finalReport: null });

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);

    expect(app.getState()).toMatchObject({ activeTrip: null, endedTrips: [] });
    expect(app.listPhoneLog("notification")).toMatchObject([
      { to: "Your trip was ended on another device" },
    ]);
  });
});
