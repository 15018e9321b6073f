import { calculatePlanningBounds } from "./planningBounds";

const PORTSMOUTH = { lat: 50.8, lon: -1.1 };
const COWES = { lat: 50.76, lon: -1.3 };
const LONDON = { lat: 51.5, lon: -0.1 };

describe("calculatePlanningBounds", () => {
  it("shows a day's sailing around the fallback centre of an empty route", () => {
    expect(calculatePlanningBounds([], PORTSMOUTH)).toMatchObject({
      centre: PORTSMOUTH,
      latSpanDeg: 0.25,
    });
  });

  it("fits a route without the fallback centre", () => {
    expect(calculatePlanningBounds([PORTSMOUTH, COWES], LONDON).centre.lon).toBeCloseTo(-1.2);
  });
});
