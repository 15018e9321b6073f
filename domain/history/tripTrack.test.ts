import { fitToFrame } from "./fitToFrame";
import { getReplayFrame } from "./replayFrame";
import { decodeOutline, summariseTrack } from "./trackSummary";
import { prepareTripTrack } from "./tripTrack";
import { buildStraightTrack } from "../../tests/support/pastTrips";
import { encodeReport } from "../track/reportCodec";
import { MINUTE_MS } from "../units";

const prepareFixes = (fixes) => prepareTripTrack(fixes.map(encodeReport));

describe("prepareTripTrack", () => {
  it("measures 6 nm in an hour at 6 kn", () => {
    const track = prepareFixes(buildStraightTrack({ fixCount: 241 }));

    expect(track).toMatchObject({
      distanceNm: expect.closeTo(6, 1),
      durationMs: 60 * MINUTE_MS,
      topSpeedKn: expect.closeTo(6, 1),
    });
  });

  it.each([0, 1])("measures nothing from %i fixes", (fixCount) => {
    const track = prepareFixes(buildStraightTrack({ fixCount }));

    expect(track).toMatchObject({ distanceNm: 0, durationMs: 0, topSpeedKn: 0 });
  });

  it("simplifies the line and keeps every fix", () => {
    const { fixes, line } = prepareFixes(buildStraightTrack({ fixCount: 5000 }));

    expect(fixes).toHaveLength(5000);
    expect(line.length).toBeLessThan(100);
  });

  it("leaves approximate fixes out of a precise track", () => {
    const fixes = buildStraightTrack({ fixCount: 10 });
    fixes[4].accuracyM = 3000;

    expect(prepareFixes(fixes).fixes).toHaveLength(9);
  });

  it("draws approximate fixes when there are no others", () => {
    const fixes = buildStraightTrack({ fixCount: 10 }).map((fix) => ({ ...fix, accuracyM: 3000 }));

    expect(prepareFixes(fixes).line).toHaveLength(10);
  });

  it("shows a stop in the speed profile for as long as it lasted", () => {
    const underWay = buildStraightTrack({ fixCount: 241 });
    const afterStop = { ...underWay[240], recordedAt: underWay[240].recordedAt + 60 * MINUTE_MS };

    const { speedProfileKn } = prepareFixes([...underWay, afterStop]);

    expect(speedProfileKn).toEqual([...Array(20).fill(6), ...Array(20).fill(0)]);
  });
});

describe("top speed", () => {
  it("ignores a spike in the reported speed", () => {
    const fixes = buildStraightTrack({ fixCount: 241 });
    fixes[100].speedKn = 55;

    expect(prepareFixes(fixes).topSpeedKn).toBeCloseTo(6, 1);
  });

  it("ignores a position that is 300 m off when no speed is reported", () => {
    const fixes = buildStraightTrack({ fixCount: 241 }).map((fix) => ({ ...fix, speedKn: null }));
    fixes[100].lat += 0.0027;

    expect(prepareFixes(fixes).topSpeedKn).toBeCloseTo(6, 0);
  });

  it("counts a single fast leg at the 30 minute interval", () => {
    const [start, site] = buildStraightTrack({ fixCount: 2, periodMs: 30 * MINUTE_MS });
    const atAnchor = { ...site, speedKn: 0, recordedAt: site.recordedAt + 30 * MINUTE_MS };

    expect(prepareFixes([start, site, atAnchor]).topSpeedKn).toBeCloseTo(6, 1);
  });
});

describe("getReplayFrame", () => {
  it("moves by recorded time, not by fix count", () => {
    const fixes = buildStraightTrack({ fixCount: 101 });

    const { position } = getReplayFrame([fixes[0], fixes[1], fixes[2], fixes[100]], 0.5);

    expect(position.lon).toBeCloseTo(fixes[50].lon, 5);
  });

  it("ends on the last fix", () => {
    const fixes = buildStraightTrack({ fixCount: 5 });

    expect(getReplayFrame(fixes, 1).position.lon).toBeCloseTo(fixes[4].lon, 6);
  });

  it("crosses the antimeridian the short way", () => {
    const [from, to] = buildStraightTrack({ fixCount: 2, periodMs: 10 * MINUTE_MS });

    const { position } = getReplayFrame(
      [
        { ...from, lon: 179.99 },
        { ...to, lon: -179.99 },
      ],
      0.75,
    );

    expect(position.lon).toBeCloseTo(-179.995, 4);
  });
});

describe("a track's outline", () => {
  it("is drawn from west to east across the antimeridian", () => {
    const fixes = buildStraightTrack({ fixCount: 400, from: { lat: 0.1, lon: 179.9 } });
    const { outline } = summariseTrack(fixes.map(encodeReport));

    const points = fitToFrame(decodeOutline(outline), { width: 100, height: 100, padding: 10 });

    expect(points.map(({ x }) => Math.round(x))).toEqual([10, 90]);
  });

  it("puts a single position in the centre", () => {
    const points = fitToFrame([{ lat: 50, lon: -1 }], { width: 100, height: 60, padding: 10 });

    expect(points).toEqual([{ x: 50, y: 30 }]);
  });
});
