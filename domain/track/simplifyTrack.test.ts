import { simplifyTrack } from "./simplifyTrack";
import { buildStraightTrack } from "../../tests/support/pastTrips";

const buildZigzag = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => ({
    lat: 50 + (index % 2) / 100,
    lon: index / 10_000,
  }));

describe("simplifyTrack", () => {
  it.each([0, 1, 2000])("keeps all of %i points", (pointCount) => {
    const points = buildZigzag(pointCount);

    expect(simplifyTrack(points)).toEqual(points);
  });

  it("reduces a zigzag of 28,800 points to the limit", () => {
    expect(simplifyTrack(buildZigzag(28_800), 500).length).toBeLessThanOrEqual(500);
  });

  it("keeps both ends and the turning point of an out-and-back track", () => {
    const outward = buildStraightTrack({ fixCount: 700 });

    const simplified = simplifyTrack([...outward, ...outward.slice(0, -1).reverse()], 3);

    expect(simplified).toEqual([outward[0], outward.at(-1), outward[0]]);
  });

  it("finds no corner at the antimeridian", () => {
    const fixes = buildStraightTrack({ fixCount: 400, from: { lat: -16.8, lon: 179.9 } });

    expect(simplifyTrack(fixes, 10)).toEqual([fixes[0], fixes.at(-1)]);
  });
});
