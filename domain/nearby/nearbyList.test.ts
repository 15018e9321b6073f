import { deriveNearbyList } from "./nearbyList";
import { offsetPosition } from "../geo/geodesy";

const position = { lat: 50.76, lon: -1.3 };
const error = new Error("Network Error");

function buildCache(...distancesKm) {
  const items = distancesKm.map((distanceKm) => ({
    id: `${distanceKm} km`,
    name: "Port",
    ...offsetPosition(position, distanceKm / 1.852, 90),
    tags: { type: "port" },
  }));
  return { items, isCovered: true, fetchedAt: 1000 };
}

function deriveList(sources) {
  return deriveNearbyList({ position, isFetching: false, error: null, ...sources });
}

it("lists the POIs within 25 km of the position, nearest first", () => {
  const list = deriveList({ cellCache: buildCache(24.9, 25.1, 3) });

  expect(list.pois.map(({ id }) => id)).toEqual(["3 km", "24.9 km"]);
});

it("measures distance and bearing from the position", () => {
  const [poi] = deriveList({ cellCache: buildCache(1.852) }).pois;

  expect(poi).toMatchObject({ distanceNm: expect.closeTo(1), bearingDeg: expect.closeTo(90) });
});

it("keeps an expired cache and its timestamp when the refresh fails", () => {
  const list = deriveList({ cellCache: buildCache(3), error });

  expect(list).toMatchObject({ status: "loaded", freshness: "expired", fetchedAt: 1000 });
});

it("shows the surrounding cells while the position's cell loads", () => {
  const list = deriveList({ surroundingCache: buildCache(3), isFetching: true });

  expect(list).toMatchObject({ status: "loaded", freshness: "updating" });
});

it("marks the surrounding cells as incomplete when the position's cell fails", () => {
  const list = deriveList({ surroundingCache: buildCache(3), error });

  expect(list).toMatchObject({ status: "loaded", freshness: "incomplete" });
});

it("fails rather than report an empty radius from the surrounding cells", () => {
  expect(deriveList({ surroundingCache: buildCache(40), error }).status).toBe("failed");
});

it("keeps loading after a failure until the surrounding cells have been read", () => {
  expect(deriveList({ surroundingCache: undefined, error }).status).toBe("loading");
});
