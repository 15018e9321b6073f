import { calculateBounds } from "./bounds";
import {
  calculateBearingDeg,
  calculateDistanceNm,
  calculatePathNm,
  interpolatePosition,
} from "./geodesy";

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.99 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lon: -179.99 };

it("measures a degree of latitude as 60 nm", () => {
  expect(calculateDistanceNm({ lat: 50, lon: -1 }, { lat: 51, lon: -1 })).toBeCloseTo(60, 1);
});

it("measures half a great circle between antipodes", () => {
  const distancesNm = Array.from({ length: 90 }, (_, lat) =>
    Math.round(calculateDistanceNm({ lat, lon: 10 }, { lat: -lat, lon: -170 })),
  );

  expect(new Set(distancesNm)).toEqual(new Set([10_807]));
});

it("sums the legs of a path", () => {
  expect(
    calculatePathNm([
      { lat: 50, lon: -1 },
      { lat: 50.1, lon: -1 },
      { lat: 50, lon: -1 },
    ]),
  ).toBeCloseTo(12, 1);
});

it("returns a bearing of 270 for a position due west", () => {
  expect(calculateBearingDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBeCloseTo(270);
});

it("returns no bounds for no positions", () => {
  expect(calculateBounds([])).toBeNull();
});

describe("across the antimeridian", () => {
  it("measures the short way", () => {
    expect(calculateDistanceNm(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(1.15);
  });

  it("interpolates the short way", () => {
    expect(interpolatePosition(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75).lon).toBeCloseTo(
      -179.995,
      4,
    );
  });

  it("returns narrow bounds", () => {
    expect(calculateBounds([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN]).lonSpanDeg).toBeCloseTo(
      0.02,
    );
  });
});
