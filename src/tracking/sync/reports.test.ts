import { MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { FAULTS } from "../../../tests/support/faultyNetwork";
import {
  buildFix,
  flushPromises,
  START_AT,
  startTracker,
} from "../../../tests/support/trackerHarness";

async function startWithBacklog(reportCount) {
  const app = await startTracker();
  const tripId = await app.startTrip({ mode: "trackOnly", intervalSec: 0 });
  await app.setPhoneState({ isConnected: false });
  const times = Array.from({ length: reportCount }, (_, index) => START_AT + (index + 1) * 15_000);
  await app.advanceTime(reportCount * 15_000);
  await app.phone.deliverFixes(times.map((time) => buildFix(time)));
  app.network.requests.length = 0;
  return { app, tripId, expectedTimes: [START_AT, ...times] };
}

it("counts the reports that are recorded offline as pending", async () => {
  const { app } = await startWithBacklog(3);

  expect(app.getState().activeTrip).toMatchObject({
    pendingReportCount: 3,
    lastReportAt: START_AT,
  });
});

it("drains a backlog in order on reconnection, a small batch first", async () => {
  const { app, tripId, expectedTimes } = await startWithBacklog(600);

  await app.setPhoneState({ isConnected: true });

  const batchSizes = app.network.listBodies("postReports").map(({ reports }) => reports.length);
  expect(batchSizes).toEqual([20, 250, 250, 80]);
  expect(app.server.listReportTimes(tripId)).toEqual(expectedTimes);
});

it("delivers the newest position when the signal lasts for one request", async () => {
  const { app, tripId } = await startWithBacklog(1440);
  app.network.failOnce(null, (forwardRequest) => forwardRequest());
  app.network.failOnce(null, FAULTS.dropRequest);

  await app.setPhoneState({ isConnected: true });

  expect(app.server.trips.get(tripId).latestFix.recordedAt).toBe(app.now);
  expect(app.getState().activeTrip.pendingReportCount).toBe(1420);
});

it("sends End before a backlog", async () => {
  const { app } = await startWithBacklog(20);
  await app.runAction("endTrip");

  await app.setPhoneState({ isConnected: true });

  expect(app.network.requests[0].name).toBe("endTrip");
});

it("uploads the backlog of a trip that was ended elsewhere after it was recorded", async () => {
  const { app, tripId, expectedTimes } = await startWithBacklog(40);
  app.server.endTrip({ tripId, endedAt: app.now, finalReport: null });

  await app.setPhoneState({ isConnected: true });

  expect(app.server.listReportTimes(tripId)).toEqual(expectedTimes);
});

it("aborts a slow upload to send End, and then sends the reports", async () => {
  const { app, tripId, expectedTimes } = await startWithBacklog(20);
  app.network.holdOnce("postReports");
  await app.setPhoneState({ isConnected: true });

  await app.runAction("endTrip");

  expect(app.server.trips.get(tripId).status).toBe("ended");
  expect(app.server.listReportTimes(tripId)).toEqual(expectedTimes);
});

it("sends a fix that is recorded while an upload is in flight", async () => {
  const { app, tripId, expectedTimes } = await startWithBacklog(3);
  const releaseRequest = app.network.holdOnce("postReports");
  await app.setPhoneState({ isConnected: true });
  await app.advanceTime(15 * SECOND_MS);

  const locationTask = app.phone.deliverFixes();
  await flushPromises();
  releaseRequest();
  await locationTask;

  expect(app.server.listReportTimes(tripId)).toEqual([...expectedTimes, app.now]);
});

it("uploads at most once in 15 s when every second has a report", async () => {
  const app = await startTracker();
  await app.startTrip({ intervalSec: 0 });
  app.network.requests.length = 0;

  for (let second = 1; second <= 60; second++) {
    await app.advanceTime(SECOND_MS);
    await app.phone.deliverFixes([buildFix(app.now, { lat: 50.785 + second * 0.00025 })]);
  }

  expect(app.network.listBodies("postReports")).toHaveLength(4);
});

it("sends the battery level with an upload", async () => {
  const { app } = await startWithBacklog(1);

  await app.setPhoneState({ isConnected: true, batteryPercent: 19 });

  expect(app.network.listBodies("postReports")).toMatchObject([{ batteryPercent: 19 }]);
});

it.each(Object.keys(FAULTS))("keeps reports pending and retries after 5 s: %s", async (fault) => {
  const { app } = await startWithBacklog(3);
  app.network.failOnce("postReports", FAULTS[fault]);

  await app.setPhoneState({ isConnected: true });
  const countAfterFault = app.getState().activeTrip.pendingReportCount;
  await app.advanceTime(5 * SECOND_MS);

  expect([countAfterFault, app.getState().activeTrip.pendingReportCount]).toEqual([3, 0]);
});

it("backs off from 5 s to 5 min", async () => {
  const { app } = await startWithBacklog(1);

  const delaysSec = [];
  for (let attempt = 0; attempt < 8; attempt++) {
    delaysSec.push((app.getState().nextAttemptAt - app.now) / SECOND_MS);
    await app.advanceTime(app.getState().nextAttemptAt - app.now);
  }

  expect(delaysSec).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

it("keeps the backoff across a headless restart", async () => {
  const { app } = await startWithBacklog(1);

  await app.restartApp({ isConnected: true, isInForeground: false });
  await app.phone.deliverFixes();

  expect(app.network.requests).toEqual([]);
});

it("ignores the backoff for Send now", async () => {
  const { app } = await startWithBacklog(3);
  app.network.failOnce("postReports", FAULTS.dropRequest);
  await app.setPhoneState({ isConnected: true });

  await app.tracker.syncNow();

  expect(app.getState().activeTrip.pendingReportCount).toBe(0);
});

it("queues one report for a fix that the OS delivers twice", async () => {
  const { app } = await startWithBacklog(1);

  await app.phone.deliverFixes([buildFix(app.now)]);

  expect(app.getState().activeTrip.pendingReportCount).toBe(1);
});

it("ends the location task after 10 s when a request hangs", async () => {
  const app = await startTracker();
  await app.startTrip();
  await app.advanceTime(5 * MINUTE_MS);
  app.network.holdOnce("postReports");
  const handleTaskEnd = jest.fn();

  app.phone.deliverFixes().then(handleTaskEnd);
  await flushPromises();
  await app.advanceTime(10 * SECOND_MS);

  expect(handleTaskEnd).toHaveBeenCalled();
});
