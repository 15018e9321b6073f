import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { buildFix, START_AT, startTracker } from "../../../tests/support/trackerHarness";

const OFFLINE = { isConnected: false };

function listReportMinutes(app, tripId) {
  return app.server.listReportTimes(tripId).map((time) => (time - START_AT) / MINUTE_MS);
}

async function deliverFixesInGpsTime(app, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    await app.advanceTime(MINUTE_MS);
    await app.phone.deliverFixes([buildFix(app.now)]);
  }
}

describe.each([
  ["2 h slow", -2 * HOUR_MS],
  ["2 h fast", 2 * HOUR_MS],
])("a phone that is %s", (_description, clockErrorMs) => {
  it.each([
    ["known", {}],
    ["not known yet", OFFLINE],
  ])(
    "registers a one-hour plan as due in one real hour with the offset %s",
    async (_offset, state) => {
      const app = await startTracker({ clockErrorMs, state });

      await app.startTrip();
      await app.setPhoneState({ isConnected: true });

      expect(app.network.listBodies("registerTrip")).toMatchObject([
        { startedAt: START_AT, etaAt: START_AT + HOUR_MS },
      ]);
    },
  );

  it("corrects fixes in phone time from before and after the offset is known", async () => {
    const app = await startTracker({ clockErrorMs, state: OFFLINE });
    const tripId = await app.startTrip();

    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);
    await app.restartApp({ isConnected: true });
    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);

    expect(listReportMinutes(app, tripId)).toEqual([0, 5, 10, 15, 20]);
  });

  it.each([
    ["known", {}],
    ["not known yet", OFFLINE],
  ])("records fixes in GPS time with the offset %s", async (_offset, state) => {
    const app = await startTracker({ clockErrorMs, state });
    const tripId = await app.startTrip();

    await deliverFixesInGpsTime(app, 10);
    await app.setPhoneState({ isConnected: true });

    expect(listReportMinutes(app, tripId)).toEqual([0, 5, 10]);
  });

  it("keeps an unregistered plan's times when the network puts the clock right", async () => {
    const app = await startTracker({ clockErrorMs });
    await app.restartApp(OFFLINE);
    await app.startTrip();

    app.clockErrorMs = 0;
    await app.setPhoneState({ isConnected: true });

    expect(app.getStatus().alert.etaAt).toBe(START_AT + HOUR_MS);
  });

  it("registers a plan as due in one real hour if the clock was corrected before Start", async () => {
    const app = await startTracker({ clockErrorMs });
    app.clockErrorMs = 0;
    await app.restartApp(OFFLINE);
    await app.startTrip();
    await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);

    await app.setPhoneState({ isConnected: true });

    expect(app.getStatus().alert.etaAt).toBe(START_AT + HOUR_MS);
  });

  it("resumes reporting after the clock goes wrong during a trip", async () => {
    const app = await startTracker();
    await app.startTrip();

    app.clockErrorMs = clockErrorMs;
    await app.runLocationTask(20 * MINUTE_MS, MINUTE_MS);

    const reportAgeMs = app.now - app.getState().activeTrip.lastReportAt;
    expect(Math.abs(reportAgeMs)).toBeLessThanOrEqual(5 * MINUTE_MS);
  });
});

it("moves a plan back when a fast clock is corrected before its offset was measured", async () => {
  const app = await startTracker({ clockErrorMs: 2 * HOUR_MS, state: OFFLINE });
  await app.startTrip();
  await app.runLocationTask(10 * MINUTE_MS, MINUTE_MS);

  app.clockErrorMs = 0;
  await app.setPhoneState({ isConnected: true });

  expect(app.getStatus().alert.etaAt).toBe(START_AT + HOUR_MS);
});
