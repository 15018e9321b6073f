import { calculateTrackDistanceNm, selectPlausibleFixes } from "./trackDistance";
import { offsetPosition } from "../geo/geodesy";
import { DAY_MS, METRES_PER_NM, MINUTE_MS } from "../units";

const START_AT = Date.parse("2027-06-12T10:00:00Z");

function buildFix(minute, lat, lon, accuracyM = 8) {
  return { lat, lon, accuracyM, speedKn: null, recordedAt: START_AT + minute * MINUTE_MS };
}

/** 20 nm due north at 6 kn, with a fix every minute. */
const PASSAGE = Array.from({ length: 201 }, (_, minute) => buildFix(minute, 50 + minute / 600, -1));

function offsetFix(fix, distanceM, bearingDeg) {
  return { ...fix, ...offsetPosition(fix, distanceM / METRES_PER_NM, bearingDeg) };
}

/** Returns one hour at `speedKn`, with no reported accuracy or speed. */
function simulateTrack({ speedKn, periodSec, getCourseDeg = () => 0 }) {
  const fixes = [buildFix(0, 50, -1, null)];
  for (let elapsedSec = 0; elapsedSec < 3600; elapsedSec += periodSec) {
    const legNm = (speedKn * periodSec) / 3600;
    const { lat, lon } = offsetPosition(fixes.at(-1), legNm, getCourseDeg(elapsedSec));
    fixes.push(buildFix((elapsedSec + periodSec) / 60, lat, lon, null));
  }
  return fixes;
}

/** Moves each fix by up to `maxErrorM`, in a deterministic pattern. */
function addJitter(fixes, maxErrorM) {
  return fixes.map((fix, index) =>
    offsetFix(fix, maxErrorM * Math.sin(index ** 2), index ** 3 % 359),
  );
}

describe("calculateTrackDistanceNm", () => {
  it("returns 0 for an empty track", () => {
    expect(calculateTrackDistanceNm([])).toBe(0);
  });

  it("measures a straight passage", () => {
    expect(calculateTrackDistanceNm(PASSAGE)).toBeCloseTo(20, 1);
  });

  it("gives the same result in any input order", () => {
    const reorderedFixes = [...PASSAGE].sort((a, b) => (a.recordedAt % 7) - (b.recordedAt % 7));

    expect(calculateTrackDistanceNm(reorderedFixes)).toBe(calculateTrackDistanceNm(PASSAGE));
  });

  it("ignores a boat swinging 30 m at anchor", () => {
    const fixes = PASSAGE.map((fix, index) => ({ ...fix, lat: 50 + (index % 2) * 0.00027 }));

    expect(calculateTrackDistanceNm(fixes)).toBe(0);
  });

  it("counts a paddler whose fixes are only 9 m apart", () => {
    const fixes = PASSAGE.map((fix, index) => ({ ...fix, lat: 50 + index / 12_000 }));

    expect(calculateTrackDistanceNm(fixes)).toBeCloseTo(1, 1);
  });

  it("ignores a boat sheering on 50 m of anchor chain", () => {
    const fixes = simulateTrack({ speedKn: 0, periodSec: 15 }).map((fix, index) =>
      offsetFix(fix, 50, 50 * Math.sin(index / 3)),
    );

    expect(calculateTrackDistanceNm(fixes)).toBe(0);
  });

  it("counts laps of a small course when the fixes report the speed", () => {
    const laps = simulateTrack({ speedKn: 4, periodSec: 5, getCourseDeg: (second) => 3 * second });

    expect(calculateTrackDistanceNm(laps.map((fix) => ({ ...fix, speedKn: 4 })))).toBeGreaterThan(
      3.8,
    );
  });

  it.each([1, 15])(
    "measures a 1 kn kayak with 12 m of jitter and a fix every %i s",
    (periodSec) => {
      const fixes = addJitter(simulateTrack({ speedKn: 1, periodSec }), 12);

      expect(calculateTrackDistanceNm(fixes)).toBeCloseTo(1, 1);
    },
  );

  it("loses under 10% of the distance when the boat tacks every 30 s", () => {
    const getCourseDeg = (second) => (second % 60 < 30 ? 45 : -45);
    const fixes = addJitter(simulateTrack({ speedKn: 4, periodSec: 1, getCourseDeg }), 2);

    expect(calculateTrackDistanceNm(fixes)).toBeGreaterThan(3.6);
  });

  it("ignores the position (0, 0)", () => {
    const fixes = [buildFix(0, 50.76, -1.3), buildFix(0.25, 0, 0), buildFix(0.5, 50.76, -1.3)];

    expect(calculateTrackDistanceNm(fixes)).toBe(0);
  });

  it("crosses the antimeridian the short way", () => {
    const fixes = [buildFix(0, -16.8, 179.99), buildFix(10, -16.8, -179.99)];

    expect(calculateTrackDistanceNm(fixes)).toBeCloseTo(1.15, 2);
  });

  it("adds nothing for approximate positions", () => {
    const fixes = [buildFix(0, 50, -1, 3000), buildFix(30, 50.1, -1, 3000)];

    expect(calculateTrackDistanceNm(fixes)).toBe(0);
  });

  it("counts the leg to a final fix that follows a day without any", () => {
    const finalFix = buildFix(200 + 24 * 60, 51, -1);

    expect(calculateTrackDistanceNm([...PASSAGE, finalFix])).toBeCloseTo(60, 0);
  });
});

describe("selectPlausibleFixes", () => {
  it.each([0, 100, 200])("drops an outlier at index %i", (outlierIndex) => {
    const fixes = PASSAGE.map((fix, index) => (index === outlierIndex ? { ...fix, lon: 99 } : fix));

    expect(selectPlausibleFixes(fixes)).toEqual(
      PASSAGE.filter((_, index) => index !== outlierIndex),
    );
  });

  it.each([
    [15, 500, [0]],
    [15, 500, [6]],
    [15, 500, [6, 7]],
    [15, 500, [240]],
    [300, 6000, [6]],
    [300, 6000, [6, 7]],
  ])("with a fix every %i s drops a spike of %i m at %j", (periodSec, errorM, spikeIndexes) => {
    const track = simulateTrack({ speedKn: 5, periodSec });
    const fixes = track.map((fix, index) =>
      spikeIndexes.includes(index) ? offsetFix(fix, errorM, 90) : fix,
    );

    expect(selectPlausibleFixes(fixes)).toEqual(
      track.filter((_, index) => !spikeIndexes.includes(index)),
    );
  });

  it.each([
    ["a 25 kn run out and back between two stops", [0, 0, 12.5, 12.5, 0, 0]],
    ["a 40 kn run out and back that is the whole trip", [0, 20, 20, 20, 0]],
  ])("keeps %s at the 30 minute interval", (_description, distancesNm) => {
    const fixes = distancesNm.map((distanceNm, index) =>
      buildFix(30 * index, 50 + distanceNm / 60, -1),
    );

    expect(selectPlausibleFixes(fixes)).toEqual(fixes);
  });

  it("drops a fix that is dated a day early", () => {
    const misdatedFix = { ...PASSAGE[150], recordedAt: PASSAGE[150].recordedAt - DAY_MS };

    expect(selectPlausibleFixes([...PASSAGE, misdatedFix])).toEqual(PASSAGE);
  });

  it("keeps one of two fixes with the same timestamp", () => {
    expect(selectPlausibleFixes([...PASSAGE, PASSAGE[5]])).toEqual(PASSAGE);
  });
});
