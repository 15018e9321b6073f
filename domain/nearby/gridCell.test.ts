import fc from "fast-check";

import { CELL_QUERY_RADIUS_KM, getGridCell, listSurroundingCells } from "./gridCell";
import { NEARBY_RADIUS_KM } from "./requests";
import { calculateDistanceNm, offsetPosition } from "../geo/geodesy";
import { latLngSchema } from "../geo/latLng";

const KM_PER_NM = 1.852;

const anyPosition = fc.record({
  lat: fc.integer({ min: -90e4, max: 90e4 }).map((value) => value / 1e4),
  lon: fc.integer({ min: -180e4, max: 180e4 }).map((value) => value / 1e4),
});

describe("getGridCell", () => {
  it("has a query circle that contains the Nearby radius of any position in the cell", () => {
    fc.assert(
      fc.property(anyPosition, (position) => {
        const offsetKm = calculateDistanceNm(position, getGridCell(position).centre) * KM_PER_NM;

        expect(offsetKm + NEARBY_RADIUS_KM).toBeLessThan(CELL_QUERY_RADIUS_KM);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("returns the same cell within 2 km of a cell's centre", () => {
    const cell = getGridCell({ lat: 50.76, lon: -1.3 });

    const ids = [0, 90, 180, 270].map(
      (bearingDeg) => getGridCell(offsetPosition(cell.centre, 2 / KM_PER_NM, bearingDeg)).id,
    );

    expect(new Set(ids)).toEqual(new Set([cell.id]));
  });

  it("returns another cell 3 km east of a cell's centre at a high latitude", () => {
    const cell = getGridCell({ lat: 70, lon: 20 });

    expect(getGridCell(offsetPosition(cell.centre, 3 / KM_PER_NM, 90)).id).not.toBe(cell.id);
  });

  it("treats longitudes 180 and -180 as one meridian", () => {
    expect(getGridCell({ lat: -16.8, lon: 180 })).toEqual(getGridCell({ lat: -16.8, lon: -180 }));
  });
});

describe("listSurroundingCells", () => {
  it("includes the cell across the antimeridian", () => {
    const cells = listSurroundingCells(getGridCell({ lat: -16.8, lon: -179.99 }));

    expect(cells).toContainEqual(getGridCell({ lat: -16.8, lon: 179.9 }));
  });

  it("returns only valid centres at a pole", () => {
    const centres = listSurroundingCells(getGridCell({ lat: 90, lon: 0 })).map(
      (cell) => cell.centre,
    );

    expect(latLngSchema.array().safeParse(centres).success).toBe(true);
  });
});
