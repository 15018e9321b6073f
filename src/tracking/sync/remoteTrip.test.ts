import { MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { FAULTS } from "../../../tests/support/faultyNetwork";
import { ACCOUNT, START_AT, startTracker } from "../../../tests/support/trackerHarness";
import { buildSailPlanRequest } from "../../../tests/support/tripRequests";

async function startWithRemoteTrip() {
  const app = await startTracker();
  const { trip } = app.server.registerTrip(buildSailPlanRequest({ account: ACCOUNT }, app.now));
  return { app, remoteTripId: trip.id };
}

describe("another active trip", () => {
  it("is offered after a reinstall", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();

    await app.restartApp();

    expect(app.getState().remoteTrip.id).toBe(remoteTripId);
  });

  it("rejects the new trip, which keeps recording and is not sent again", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();

    await app.startTrip();
    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);

    expect(app.getState()).toMatchObject({
      remoteTrip: { id: remoteTripId },
      activeTrip: {
        pendingReportCount: 3,
        status: { kind: "rejected", alert: null, rejection: { code: "tripAlreadyActive" } },
      },
    });
    expect(app.network.listBodies("registerTrip")).toHaveLength(1);
  });

  it("lets the new trip register once the skipper ends it", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();
    await app.startTrip();

    await app.runAction("endRemoteTrip");

    expect(app.server.trips.get(remoteTripId).status).toBe("ended");
    expect(app.getStatus().kind).toBe("monitored");
  });

  it("lets the new trip register once it is ended elsewhere", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();
    await app.startTrip();
    app.server.endTrip({ tripId: remoteTripId, endedAt: app.now, finalReport: null });

    await app.tracker.syncNow();

    expect(app.getStatus().kind).toBe("monitored");
  });

  it("lets the new trip register when it ends before the phone could read it", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();
    app.network.failOnce("getActiveTrip", FAULTS.dropRequest);
    await app.startTrip();
    app.server.endTrip({ tripId: remoteTripId, endedAt: app.now, finalReport: null });

    await app.advanceTime(5 * SECOND_MS);

    expect(app.getStatus().kind).toBe("monitored");
  });

  it("lets the new trip register when End finds it deleted", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();
    await app.startTrip();
    app.server.trips.delete(remoteTripId);
    app.network.refuseOnce("endTrip", "tripDeleted");

    await app.runAction("endRemoteTrip");

    expect(app.getStatus().kind).toBe("monitored");
  });

  it("causes no request loop when getActiveTrip does not return it", async () => {
    const app = await startTracker();
    app.network.refuseOnce("registerTrip", "tripAlreadyActive");

    await app.startTrip();

    expect(app.network.listBodies("registerTrip")).toHaveLength(1);
  });

  it("replaces the rejected trip when resumed, and the rejected trip's track is saved", async () => {
    const { app, remoteTripId } = await startWithRemoteTrip();
    const rejectedTripId = await app.startTrip();

    await app.runAction("resumeRemoteTrip");

    expect(app.getState()).toMatchObject({
      activeTrip: { trip: { id: remoteTripId } },
      endedTrips: [],
    });
    expect(app.server.listReportTimes(rejectedTripId)).toEqual([START_AT]);
  });
});
