import { listEmergencyCalls } from "./emergencyCalls";
import { formatLiveTexts } from "./liveTexts";
import { encodeTrack, mergeTrack } from "./trackCodec";
import { MINUTE_MS } from "../units";

const NOW = Date.parse("2027-06-12T10:00:00Z");

function buildPoint(minute, lon = -1.3) {
  return { lat: 50.76, lon, recordedAt: NOW + minute * MINUTE_MS };
}

describe("mergeTrack", () => {
  it("inserts a late point in time order", () => {
    const track = mergeTrack([buildPoint(0), buildPoint(10)], encodeTrack([buildPoint(5)]));

    expect(track).toEqual([buildPoint(0), buildPoint(5), buildPoint(10)]);
  });

  it("keeps one copy of a point that arrives twice", () => {
    const addition = encodeTrack([{ ...buildPoint(0), recordedAt: NOW + 123 }]);

    expect(mergeTrack(mergeTrack([], addition), addition)).toHaveLength(1);
  });

  it("restores a track across the antimeridian", () => {
    const points = [buildPoint(0, 179.99), buildPoint(1, -179.99)];

    expect(mergeTrack([], encodeTrack(points))).toEqual(points);
  });
});

describe("listEmergencyCalls", () => {
  it("returns one call for contacts in one country", () => {
    expect(listEmergencyCalls(["+447700900456", "+447700900789"])).toEqual([
      { emergencyNumber: "999", countries: ["GB"] },
    ]);
  });

  it("groups countries by their emergency number", () => {
    expect(listEmergencyCalls(["+33639981234", "+447700900456", "+4915228817386"])).toEqual([
      { emergencyNumber: "112", countries: ["FR", "DE"] },
      { emergencyNumber: "999", countries: ["GB"] },
    ]);
  });
});

describe("formatLiveTexts", () => {
  const readings = { fix: { ...buildPoint(-5), speedKn: 0 }, batteryPercent: 0 };
  const view = { timeZone: "Pacific/Auckland", etaAt: NOW - 1000 };

  it("gives the position's time in the skipper's zone, and names the zone", () => {
    expect(formatLiveTexts(readings, view, NOW).positionTime).toMatch(/^21:55 (GMT\+12|NZST)$/);
  });

  it("does not mistake a zero for an unknown value", () => {
    expect(formatLiveTexts(readings, view, NOW)).toMatchObject({ speed: "0.0 kn", battery: "0%" });
  });

  it("never says that a boat is 0 min late", () => {
    expect(formatLiveTexts(readings, view, NOW).etaDifference).toBe("1 min");
  });
});
