import { calculateDiversion } from "./diversion";
import { buildActiveTrip, SOLENT_FIX } from "../../tests/support/trackedTrips";
import { offsetPosition } from "../geo/geodesy";
import { HOUR_MS } from "../units";

const now = SOLENT_FIX.recordedAt;
const destination = offsetPosition(SOLENT_FIX, 6, 270);

it("counts from the boat's position and the present time", () => {
  expect(calculateDiversion(buildActiveTrip(), destination, now).etaAt).toBe(now + HOUR_MS);
});

it("counts from a departure that is still ahead", () => {
  const trip = buildActiveTrip({ departureAt: now + HOUR_MS });

  expect(calculateDiversion(trip, destination, now).etaAt).toBe(now + 2 * HOUR_MS);
});

it("measures from the start without a fix", () => {
  const trip = buildActiveTrip({ latestFix: null });

  expect(calculateDiversion(trip, offsetPosition(trip.start, 3, 180), now).routeNm).toBeCloseTo(3);
});
