import { calculateTrackDistanceNm, selectPlausibleFixes } from "./trackDistance";
import { DAY_MS, MINUTE_MS } from "../units";

const START_AT = Date.parse("2027-06-12T10:00:00Z");

function buildFix(minute, lat, lon, accuracyM = 8) {
  return { lat, lon, accuracyM, speedKn: null, recordedAt: START_AT + minute * MINUTE_MS };
}

/** 20 nm due north at 6 kn, with a fix every minute. */
const PASSAGE = Array.from({ length: 201 }, (_, minute) => buildFix(minute, 50 + minute / 600, -1));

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

  it("drops a fix that is dated a day early", () => {
    const misdatedFix = { ...PASSAGE[150], recordedAt: PASSAGE[150].recordedAt - DAY_MS };

    expect(selectPlausibleFixes([...PASSAGE, misdatedFix])).toEqual(PASSAGE);
  });

  it("keeps one of two fixes with the same timestamp", () => {
    expect(selectPlausibleFixes([...PASSAGE, PASSAGE[5]])).toEqual(PASSAGE);
  });
});
