import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { FAULTS } from "../../../tests/support/faultyNetwork";
import { flushPromises, START_AT, startTracker, USER } from "../../../tests/support/trackerHarness";

describe("a refusal", () => {
  it("undoes an edit and shows the alert that stands", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.refuseOnce("updatePlan", "alertLimitReached");

    await app.runAction("editTrip", { etaAt: START_AT + 2 * HOUR_MS });

    expect(app.getState().activeTrip).toMatchObject({
      trip: { etaAt: START_AT + HOUR_MS },
      status: { kind: "rejected", alert: { etaAt: START_AT + HOUR_MS } },
    });
  });

  it("of an edit does not hide that a later End is pending", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.refuseOnce("updatePlan", "etaTooFar");
    await app.runAction("editTrip", { etaAt: START_AT + 1000 * HOUR_MS });
    await app.setPhoneState({ isConnected: false });

    await app.runAction("endTrip");

    expect(app.getState().endedTrips[0].status.kind).toBe("endPending");
  });

  it("of reports does not hide that a new ETA is pending", async () => {
    const app = await startTracker();
    app.network.refuseOnce("postReports", "invalidRequest");
    await app.startTrip();
    await app.setPhoneState({ isConnected: false });

    await app.runAction("editTrip", { etaAt: START_AT + 2 * HOUR_MS });

    expect(app.getStatus().kind).toBe("changePending");
  });

  it("of a repeated registration does not hold up End", async () => {
    const app = await startTracker();
    app.network.failOnce("registerTrip", FAULTS.loseResponse);
    const tripId = await app.startTrip();
    app.network.refuseOnce("registerTrip", "invalidRequest");

    await app.runAction("endTrip");

    expect(app.server.trips.get(tripId).status).toBe("ended");
  });

  it("of an earlier trip does not hold up the next one", async () => {
    const app = await startTracker({ state: { isConnected: false } });
    await app.startTrip();
    await app.runAction("endTrip");
    await app.startTrip();
    app.network.refuseOnce("registerTrip", "vesselNotFound");

    await app.setPhoneState({ isConnected: true });

    expect(app.getState()).toMatchObject({
      activeTrip: { status: { kind: "monitored" } },
      endedTrips: [{ status: { rejection: { code: "vesselNotFound" } }, pendingReportCount: 1 }],
    });
  });

  it("of reports keeps them until the skipper resolves it", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    app.network.refuseOnce("postReports", "forbidden");
    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);
    const countWhileRejected = app.server.listReportTimes(tripId).length;

    await app.runAction("resolveRejection", tripId);

    expect([countWhileRejected, app.server.listReportTimes(tripId).length]).toEqual([1, 3]);
  });

  it("with tripDeleted removes the trip from the phone", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.refuseOnce("postReports", "tripDeleted");

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);

    expect(app.getState()).toMatchObject({ activeTrip: null, endedTrips: [] });
  });

  it("with tripNotFound withdraws the promise of an alert", async () => {
    const app = await startTracker();
    app.server.trips.delete(await app.startTrip());

    await app.tracker.syncNow();

    expect(app.getStatus()).toMatchObject({ kind: "rejected", alert: null });
  });
});

it("does not discard a trip whose End is only waiting for a signal", async () => {
  const app = await startTracker();
  const tripId = await app.startTrip();
  await app.setPhoneState({ isConnected: false });
  await app.runAction("endTrip");

  await app.runAction("discardTrip", tripId);

  expect(app.getState().endedTrips).toHaveLength(1);
});

it("discards the unsent reports of a trip whose End is acknowledged", async () => {
  const app = await startTracker();
  const tripId = await app.startTrip();
  await app.advanceTime(MINUTE_MS);
  app.network.failOnce("postReports", FAULTS.dropRequest);
  await app.runAction("endTrip");
  const countBeforeDiscard = app.getState().endedTrips.length;

  await app.runAction("discardTrip", tripId);

  expect([countBeforeDiscard, app.getState().endedTrips.length]).toEqual([1, 0]);
});

describe("authentication", () => {
  it("sends the reports after one token refresh", async () => {
    const app = await startTracker();
    await app.startTrip();
    app.network.refuseOnce("postReports", "unauthenticated");

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);

    expect(app.getState().activeTrip).toMatchObject({
      pendingReportCount: 0,
      status: { kind: "monitored" },
    });
  });

  it("refreshes the token once and keeps the sign-in after a 401 in the background", async () => {
    const app = await startTracker();
    await app.startTrip();
    await app.restartApp({ isInForeground: false });
    const getIdToken = jest.spyOn(app.phone.services.auth, "getIdToken");
    app.network.refuseOnce("postReports", "unauthenticated");

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);

    expect(getIdToken.mock.calls).toEqual([[false], [true]]);
    expect(app.session.store.getState().status).toBe("signedIn");
  });

  it("keeps recording when the session has expired", async () => {
    const app = await startTracker();
    await app.startTrip();

    app.auth.setUser(null);
    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);

    expect(app.getState().activeTrip).toMatchObject({
      pendingReportCount: 2,
      status: { kind: "rejected", rejection: { code: "unauthenticated" } },
    });
  });

  it("sends an edit that a 401 refused once the skipper signs in again", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    app.auth.setUser(null);
    await app.runAction("editTrip", { personsOnBoard: 5 });

    app.auth.setUser(USER);
    await flushPromises();

    expect(app.server.trips.get(tripId).personsOnBoard).toBe(5);
  });

  it("sends an ETA that two 401s refused once the server accepts the token again", async () => {
    const app = await startTracker();
    const tripId = await app.startTrip();
    app.network.refuseOnce("updatePlan", "unauthenticated");
    app.network.refuseOnce("updatePlan", "unauthenticated");
    await app.runAction("editTrip", { etaAt: START_AT + 2 * HOUR_MS });

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);

    expect(app.server.trips.get(tripId).etaAt).toBe(START_AT + 2 * HOUR_MS);
  });

  it("neither shows nor sends one account's trip after another signs in", async () => {
    const app = await startTracker({ state: { isConnected: false } });
    await app.startTrip();

    app.auth.setUser({ id: "lee", email: "lee@example.com" });
    await app.setPhoneState({ isConnected: true });
    await app.advanceTime(30 * SECOND_MS);

    expect(app.getState()).toMatchObject({ loadStatus: "loaded", activeTrip: null });
    expect(app.server.trips.size).toBe(0);
  });

  it("writes nothing after sign-out, even with a request in flight", async () => {
    const app = await startTracker();
    const releaseRequest = app.network.holdOnce("getActiveTrip");
    void app.tracker.syncNow();
    await flushPromises();

    releaseRequest();
    await app.session.signOut();
    await app.advanceTime(HOUR_MS);

    expect([...app.values.keys()]).toEqual([]);
  });
});
