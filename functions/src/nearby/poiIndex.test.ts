import { createPoiIndex } from "./poiIndex";

it("finds POIs on both sides of the antimeridian, nearest first", () => {
  const index = createPoiIndex([
    { id: "west", lat: -16.8, lon: 179.9 },
    { id: "east", lat: -16.8, lon: -179.99 },
    { id: "far", lat: -16.8, lon: -179 },
  ]);

  const pois = index.findWithin({ lat: -16.8, lon: 179.99 }, 25);

  expect(pois.map(({ id }) => id)).toEqual(["east", "west"]);
});

it("finds nothing in an empty category", () => {
  expect(createPoiIndex([]).findWithin({ lat: 50.8, lon: -1.1 }, 25)).toEqual([]);
});
