import { advanceProgress, calculateDistanceToGoNm, getArrival } from "./routeProgress";
import { adoptTrip } from "../state/tripChanges";

/** Near the equator, a minute of latitude or longitude is 1 nm. */
const toPoint = ([northNm, eastNm]) => ({
  lat: 1 + northNm / 60,
  lon: 1 + eastNm / 60,
  name: null,
});
const HOME = toPoint([0, 0]);
const OUT_AND_BACK = { start: HOME, waypoint: toPoint([4, 0]), destination: HOME };
const DOG_LEG = { start: HOME, waypoint: toPoint([4, 0]), destination: toPoint([4, 4]) };

function followPath(route, ...path) {
  const positions = path.map(toPoint);
  const progress = positions.reduce(
    (current, position) => advanceProgress(current, route, position),
    adoptTrip({}).progress,
  );
  return { progress, distanceNm: calculateDistanceToGoNm(progress, route, positions.at(-1)) };
}

describe("distance to go", () => {
  it("includes the return leg on the way out", () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [1, 0]).distanceNm).toBeCloseTo(7, 1);
  });

  it("is direct after the turning point", () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [3.9, 0], [3.8, 0]).distanceNm).toBeCloseTo(3.8, 1);
  });

  it("is direct once the boat has turned back early", () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [2, 0], [1, 0]).distanceNm).toBeCloseTo(1, 1);
  });

  it("is direct once the boat has cut the waypoint's corner", () => {
    expect(followPath(DOG_LEG, [0, 0], [3, 1], [4, 3]).distanceNm).toBeCloseTo(1, 1);
  });
});

describe("arrival", () => {
  it("does not occur before an out-and-back trip has left", () => {
    const { progress } = followPath(OUT_AND_BACK, [0, 0], [0.3, 0], [0, 0]);

    expect(getArrival(progress, OUT_AND_BACK)).toBe("notDeparted");
  });

  it("occurs when the boat returns", () => {
    const { progress } = followPath(OUT_AND_BACK, [0, 0], [2, 0], [0.1, 0]);

    expect(getArrival(progress, OUT_AND_BACK)).toBe("arrived");
  });

  it("is withdrawn when the destination changes", () => {
    const { progress } = followPath(DOG_LEG, [0, 0], [4, 4]);

    expect(getArrival(progress, { ...DOG_LEG, destination: toPoint([8, 8]) })).toBe("notDeparted");
  });
});
