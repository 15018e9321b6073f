import { calculateTrackDistanceNm } from "../../../domain/track/trackDistance";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { buildFix, START_AT, startTracker } from "../../../tests/support/trackerHarness";

const LONDON = { lat: 51.5, lon: -0.12 };

async function startRecording(intervalSec, state = {}) {
  const app = await startTracker({ state });
  const tripId = await app.startTrip({ mode: "trackOnly", intervalSec });
  const readTrack = () => app.tracker.readTrack(tripId);
  return Object.assign(app, {
    readTrack,
    listElapsedTimes: async (unitMs) =>
      (await readTrack()).map(({ recordedAt }) => (recordedAt - START_AT) / unitMs),
    async deliverFixAfter(delayMs, overrides = {}) {
      await app.advanceTime(delayMs);
      await app.phone.deliverFixes([buildFix(app.now, overrides)]);
    },
  });
}

describe("sampling", () => {
  it("records at 0, 300, 600 and 900 s when the OS delivers a fix every second", async () => {
    const app = await startRecording(300);

    await app.runLocationTask(900 * SECOND_MS, SECOND_MS);

    expect(await app.listElapsedTimes(SECOND_MS)).toEqual([0, 300, 600, 900]);
  });

  it("applies an interval change after the fix that is already scheduled", async () => {
    const app = await startRecording(300);
    await app.runLocationTask(HOUR_MS, MINUTE_MS);

    await app.runAction("editTrip", { intervalSec: 1800 });
    await app.runLocationTask(40 * MINUTE_MS, MINUTE_MS);

    expect((await app.listElapsedTimes(MINUTE_MS)).slice(12)).toEqual([60, 65, 95]);
  });

  it("does not drift when the OS's period does not divide the interval", async () => {
    const app = await startRecording(300);

    await app.runLocationTask(10 * HOUR_MS, 70 * SECOND_MS);

    expect(await app.readTrack()).toHaveLength(121);
  });

  it("takes a fix that is 2 s early rather than waiting for the next one", async () => {
    const app = await startRecording(300);

    await app.deliverFixAfter(298 * SECOND_MS);

    expect(await app.listElapsedTimes(SECOND_MS)).toEqual([0, 298]);
  });

  it("records a stationary boat every 15 s in continuous mode", async () => {
    const app = await startRecording(0);

    await app.runLocationTask(45 * SECOND_MS, 3 * SECOND_MS);

    expect(await app.listElapsedTimes(SECOND_MS)).toEqual([0, 15, 30, 45]);
  });

  it("keeps reporting at anchor, and the reports add no distance", async () => {
    const app = await startRecording(0);

    for (let index = 1; index <= 240; index++)
      await app.deliverFixAfter(15 * SECOND_MS, { lat: 50.785 + 0.0003 * Math.sin(index / 5) });

    expect(app.getState().activeTrip.lastReportAt).toBe(START_AT + HOUR_MS);
    expect(calculateTrackDistanceNm(await app.readTrack())).toBe(0);
  });

  it("records after 25 m in continuous mode, before 15 s have passed", async () => {
    const app = await startRecording(0);

    await app.deliverFixAfter(3 * SECOND_MS, { lat: 50.78515 });
    await app.deliverFixAfter(3 * SECOND_MS, { lat: 50.7853 });

    expect(await app.listElapsedTimes(SECOND_MS)).toEqual([0, 6]);
  });

  it("keeps the schedule when Flag Alpha records an extra fix", async () => {
    const app = await startRecording(300);
    await app.advanceTime(2 * MINUTE_MS);

    await app.runAction("setFlagAlpha", true);
    await app.runLocationTask(8 * MINUTE_MS, MINUTE_MS);

    expect(await app.listElapsedTimes(MINUTE_MS)).toEqual([0, 2, 5, 10]);
  });
});

describe("validation", () => {
  it.each([
    ["latitude 91", { lat: 91 }],
    ["a longitude that is not a number", { lon: NaN }],
    ["the position (0, 0)", { lat: 0, lon: 0 }],
    ["a negative accuracy", { accuracyM: -1 }],
    ["a timestamp 3 h ahead", { recordedAt: START_AT + 3 * HOUR_MS }],
    ["a jump to London", LONDON],
  ])("drops a fix with %s and records the next valid one", async (_fault, overrides) => {
    const app = await startRecording(0);

    await app.deliverFixAfter(15 * SECOND_MS, overrides);
    await app.deliverFixAfter(15 * SECOND_MS);

    expect(await app.listElapsedTimes(SECOND_MS)).toEqual([0, 30]);
  });

  it("shows a valid fix as the latest after one that is stamped 3 h ahead", async () => {
    const app = await startRecording(0);

    await app.deliverFixAfter(15 * SECOND_MS, { recordedAt: START_AT + 3 * HOUR_MS });
    await app.deliverFixAfter(15 * SECOND_MS);

    expect(app.getState().activeTrip).toMatchObject({
      trip: { latestFix: buildFix(app.now) },
      lastReportAt: app.now,
    });
  });

  it("records a position on the Greenwich meridian", async () => {
    const app = await startRecording(0, { position: null });

    await app.deliverFixAfter(SECOND_MS, { lat: 50.7, lon: 0 });

    expect(await app.readTrack()).toMatchObject([{ lat: 50.7, lon: 0 }]);
  });

  it("drops a cached fix from before the start, however often it is delivered", async () => {
    const app = await startRecording(300, { position: null });
    const cachedFix = { ...LONDON, recordedAt: START_AT - 3 * HOUR_MS };

    await app.deliverFixAfter(SECOND_MS, cachedFix);
    await app.deliverFixAfter(SECOND_MS, cachedFix);
    await app.deliverFixAfter(SECOND_MS);

    expect(await app.readTrack()).toMatchObject([{ lat: 50.785 }]);
  });

  it("recovers when the first recorded fix was the outlier", async () => {
    const app = await startRecording(0, { position: buildFix(START_AT, LONDON) });

    await app.deliverFixAfter(15 * SECOND_MS);
    await app.deliverFixAfter(15 * SECOND_MS);

    expect(app.getState().activeTrip.trip.latestFix).toEqual(buildFix(app.now));
  });

  it("corrects a fix that a GPS week rollover dated 1,024 weeks early", async () => {
    const app = await startRecording(0);

    await app.deliverFixAfter(MINUTE_MS, { recordedAt: START_AT + MINUTE_MS - 1024 * 7 * DAY_MS });

    expect(await app.listElapsedTimes(MINUTE_MS)).toEqual([0, 1]);
  });

  it("reports approximate positions, which add no distance", async () => {
    const app = await startRecording(0);

    await app.deliverFixAfter(15 * SECOND_MS, { lat: 50.8, accuracyM: 3000 });

    const track = await app.readTrack();
    expect(track.at(-1)).toMatchObject({ lat: 50.8, accuracyM: 3000 });
    expect(calculateTrackDistanceNm(track)).toBe(0);
  });
});

describe("a GPS that never answers", () => {
  it("sends End after 3 s with the last fix and its own time", async () => {
    const app = await startRecording(300);
    await app.setPhoneState({ position: null });

    await app.runAction("endTrip");
    await app.advanceTime(3 * SECOND_MS);

    expect(app.network.listBodies("endTrip")).toMatchObject([
      { finalReport: [START_AT, 50.785, -1.108, 8, 0] },
    ]);
  });

  it("keeps an End when the app is killed during the wait", async () => {
    const app = await startRecording(300, { position: null });

    await app.runAction("endTrip");
    await app.restartApp();

    expect([...app.server.trips.values()]).toMatchObject([{ status: "ended" }]);
  });

  it("sends Flag Alpha after 3 s with no position", async () => {
    const app = await startRecording(300, { position: null });

    await app.runAction("setFlagAlpha", true);
    await app.advanceTime(3 * SECOND_MS);

    expect(app.network.listBodies("setFlagAlpha")).toMatchObject([
      { flagAlpha: true, position: null },
    ]);
  });

  it("gives Emergency the last recorded fix after 3 s", async () => {
    const app = await startRecording(300);
    await app.setPhoneState({ position: null });

    const bestFix = app.tracker.getBestFix();
    await app.advanceTime(3 * SECOND_MS);

    expect(await bestFix).toEqual(buildFix(START_AT));
  });
});
