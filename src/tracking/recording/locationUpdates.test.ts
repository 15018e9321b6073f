import { MINUTE_MS } from "../../../domain/units";
import { startTracker } from "../../../tests/support/trackerHarness";

const getPeriodMs = (app) => app.phone.store.getState().locationUpdates?.periodMs ?? null;
const withPermission = (permission) => ({
  state: { locationAccess: { permission, isPrecise: true, isEnabled: true } },
});

it.each([
  [0, 3000],
  [300, 60_000],
  [1800, 150_000],
])("at an interval of %i s asks for an event every %i ms", async (intervalSec, periodMs) => {
  const app = await startTracker();

  await app.startTrip({ intervalSec });

  expect(getPeriodMs(app)).toBe(periodMs);
});

it("asks for an event every 30 s while a change is pending", async () => {
  const app = await startTracker({ state: { isConnected: false } });

  await app.startTrip({ intervalSec: 1800 });

  expect(getPeriodMs(app)).toBe(30_000);
});

it("saves battery at once when the interval is lengthened offline", async () => {
  const app = await startTracker();
  await app.startTrip({ intervalSec: 0 });
  await app.setPhoneState({ isConnected: false });

  await app.runAction("editTrip", { intervalSec: 1800 });

  expect(getPeriodMs(app)).toBe(150_000);
});

it("keeps the task after an unsent End, and records nothing", async () => {
  const app = await startTracker();
  await app.startTrip();
  await app.setPhoneState({ isConnected: false });

  await app.runAction("endTrip");
  await app.runLocationTask(20 * MINUTE_MS, MINUTE_MS);

  expect(getPeriodMs(app)).toBe(30_000);
  expect(app.getState().endedTrips).toMatchObject([{ pendingReportCount: 0 }]);
});

it("stops the task once End is acknowledged", async () => {
  const app = await startTracker();
  await app.startTrip();

  await app.runAction("endTrip");

  expect(getPeriodMs(app)).toBeNull();
});

it("defers new options on Android until the app is in the foreground", async () => {
  const app = await startTracker({ state: { os: "android", isConnected: false } });
  await app.startTrip();

  await app.setPhoneState({ isInForeground: false, isConnected: true });
  const backgroundPeriodMs = getPeriodMs(app);
  await app.setPhoneState({ isInForeground: true });

  expect([backgroundPeriodMs, getPeriodMs(app)]).toEqual([30_000, 60_000]);
});

it("restarts a stalled task and records a fix when the app opens", async () => {
  const app = await startTracker();
  await app.startTrip();
  await app.setPhoneState({ isInForeground: false });
  await app.advanceTime(40 * MINUTE_MS);
  const startUpdates = jest.spyOn(app.phone.services.location, "startUpdates");

  await app.setPhoneState({ isInForeground: true });

  expect(startUpdates).toHaveBeenCalledTimes(1);
  expect(app.getState().activeTrip.lastReportAt).toBe(app.now);
});

it("starts updates with only the while-in-use permission", async () => {
  const app = await startTracker(withPermission("whileInUse"));

  await app.startTrip();

  expect(getPeriodMs(app)).toBe(60_000);
});

it("refuses to start without location permission", async () => {
  const app = await startTracker(withPermission("denied"));

  await expect(app.startTrip()).rejects.toMatchObject({ code: "locationDenied" });
});
