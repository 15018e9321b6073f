import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import storedValues from "../../../tests/fixtures/tracking.v1.json";
import { buildFix, START_AT, startTracker } from "../../../tests/support/trackerHarness";

const STATE_KEY = "v1/users/jo/trips";
const MEGABYTE = 1024 * 1024;

/** Makes `method` reject for keys that contain `keyPart`, until the returned function is called. */
function failStorage({ storage }, method, keyPart) {
  const original = storage[method];
  storage[method] = (key, value) =>
    key.includes(keyPart) ? Promise.reject(new Error("Disk I/O error")) : original(key, value);
  return () => (storage[method] = original);
}

async function startWithThreePendingReports() {
  const app = await startTracker({ state: { isConnected: false } });
  const tripId = await app.startTrip();
  await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);
  return { app, tripId, chunkKey: `v1/users/jo/reports/${tripId}/0` };
}

/** Records `fixCount` fixes, 27 m and 9 s apart: continuous mode at 6 kn. */
async function recordPassage(app, fixCount) {
  const times = Array.from({ length: fixCount }, (_, index) => app.now + (index + 1) * 9000);
  app.now += fixCount * 9000;
  const toPosition = (time) => ({
    lat: -16.80001 - ((time - START_AT) / 9000) * 0.00024,
    lon: -140.36443,
  });
  await app.phone.deliverFixes(
    times.map((time) => buildFix(time, { ...toPosition(time), speedKn: 5.9 })),
  );
}

it("opens the storage of format version 1", async () => {
  const values = new Map(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const state = { isConnected: false, isInForeground: false };

  const app = await startTracker({ values, state });

  const { activeTrip } = app.getState();
  expect(activeTrip).toMatchObject({
    trip: { flagAlpha: true, vessel: { name: "Tern" } },
    status: { kind: "changePending", pendingEtaAt: START_AT + 2 * HOUR_MS },
    pendingReportCount: 2,
  });
  expect(await app.tracker.readTrack(activeTrip.trip.id)).toHaveLength(3);
  expect(app.clock.store.getState().clockOffsetMs).toBe(10 * MINUTE_MS);
  expect(app.listPhoneLog("error")).toEqual([]);
});

it("records and sends from a headless cold start", async () => {
  const { app, tripId } = await startWithThreePendingReports();

  await app.restartApp({ isConnected: true, isInForeground: false });
  await app.runLocationTask(5 * MINUTE_MS, 5 * MINUTE_MS);

  expect(app.server.listReportTimes(tripId)).toHaveLength(4);
});

it("removes a trip's reports once it has ended and is fully sent", async () => {
  const { app } = await startWithThreePendingReports();
  await app.runAction("endTrip");

  await app.setPhoneState({ isConnected: true });

  expect([...app.values.keys()].sort()).toEqual(["v1/session", STATE_KEY]);
});

describe("a failed read", () => {
  it("of the state is reported, and leaves the location task running", async () => {
    const { app } = await startWithThreePendingReports();
    failStorage(app, "getItem", STATE_KEY);

    await app.restartApp();

    expect(app.getState().loadStatus).toBe("failed");
    expect(app.phone.store.getState().locationUpdates).not.toBeNull();
  });

  it("of the state is retried at the next location event, with nothing lost", async () => {
    const { app } = await startWithThreePendingReports();
    const restoreStorage = failStorage(app, "getItem", STATE_KEY);
    await app.restartApp();

    restoreStorage();
    await app.phone.deliverFixes();

    expect(app.getState().activeTrip.pendingReportCount).toBe(3);
  });

  it("of a chunk leaves its reports pending", async () => {
    const { app, chunkKey } = await startWithThreePendingReports();
    failStorage(app, "getItem", chunkKey);

    await app.setPhoneState({ isConnected: true });

    expect(app.getState().activeTrip.pendingReportCount).toBe(3);
  });
});

describe("corrupt data", () => {
  it("in one queued report does not block the other two", async () => {
    const { app, tripId, chunkKey } = await startWithThreePendingReports();
    const reports = JSON.parse(app.values.get(chunkKey));
    reports[1][1] = 91;
    app.values.set(chunkKey, JSON.stringify(reports));

    await app.setPhoneState({ isConnected: true });

    expect(app.server.listReportTimes(tripId)).toEqual([START_AT, START_AT + 10 * MINUTE_MS]);
    expect(app.getState().activeTrip.pendingReportCount).toBe(0);
  });

  it("in a whole chunk does not block later reports", async () => {
    const { app, tripId, chunkKey } = await startWithThreePendingReports();
    app.values.set(chunkKey, "[[18127");

    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);
    await app.setPhoneState({ isConnected: true });

    expect(app.server.listReportTimes(tripId)).toEqual([app.now]);
  });

  it("is never written by an invalid edit", async () => {
    const { app } = await startWithThreePendingReports();

    await expect(app.tracker.editTrip({ personsOnBoard: 0 })).rejects.toThrow("personsOnBoard");
    await app.restartApp();

    expect(app.getState().activeTrip.trip.personsOnBoard).toBe(2);
  });
});

describe("a failed write", () => {
  it("rejects End and leaves the trip active", async () => {
    const { app, tripId } = await startWithThreePendingReports();
    failStorage(app, "setItem", STATE_KEY);

    await expect(app.tracker.endTrip()).rejects.toThrow("Disk I/O error");

    expect(app.getState().activeTrip.trip.id).toBe(tripId);
  });

  it.each(["reports/", STATE_KEY])("to %s is shown until a fix is saved again", async (keyPart) => {
    const { app } = await startWithThreePendingReports();
    const restoreStorage = failStorage(app, "setItem", keyPart);
    await app.runLocationTask(5 * MINUTE_MS, MINUTE_MS);
    const failedState = app.getState();

    restoreStorage();
    await app.runLocationTask(SECOND_MS, SECOND_MS);

    expect([failedState, app.getState()]).toMatchObject([
      { hasStorageError: true, activeTrip: { pendingReportCount: 3 } },
      { hasStorageError: false, activeTrip: { pendingReportCount: 4 } },
    ]);
  });

  it("does not stop the plan from being registered", async () => {
    const { app } = await startWithThreePendingReports();
    failStorage(app, "setItem", STATE_KEY);

    await app.setPhoneState({ isConnected: true });

    expect(app.getStatus().kind).toBe("monitored");
  });
});

describe("72 h offline in continuous mode", () => {
  async function startPassage(fixCount) {
    const app = await startTracker({ state: { isConnected: false, position: null } });
    await app.startTrip({ intervalSec: 0, etaAt: START_AT + 100 * HOUR_MS });
    await recordPassage(app, fixCount);
    return app;
  }

  async function measureBytesWritten(app) {
    const setItem = jest.spyOn(app.storage, "setItem");
    for (let index = 0; index < 100; index++) await recordPassage(app, 1);
    return setItem.mock.calls.reduce((total, [, value]) => total + value.length, 0);
  }

  it("fits in Android's default 2 MB a value and 6 MB in all", async () => {
    const app = await startPassage(28_800);

    const sizes = [...app.values].map(([key, value]) => key.length + value.length);

    expect(app.getState().activeTrip.pendingReportCount).toBe(28_800);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(2 * MEGABYTE);
  });

  it("is uploaded in full after a restart", async () => {
    const app = await startPassage(28_800);

    await app.restartApp({ isConnected: true });

    expect(app.server.listReportTimes(app.getState().activeTrip.trip.id)).toHaveLength(28_800);
  });

  it("writes no more for each fix than it did after 7 h", async () => {
    const earlyBytes = await measureBytesWritten(await startPassage(2880));

    const lateBytes = await measureBytesWritten(await startPassage(28_800));

    expect(lateBytes / earlyBytes).toBeLessThan(1.05);
  });
});
