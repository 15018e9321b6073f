import { calculateEta } from "./eta";
import type { SailPlanTrip } from "./trip";
import { calculateDistanceNm } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";

type TripProgress = Pick<SailPlanTrip, "start" | "latestFix" | "departureAt" | "speedKn">;

/** Returns the direct leg to a new `destination` from the boat, or from the start without a fix. */
export function calculateDiversion(trip: TripProgress, destination: LatLng, now: number) {
  const from = trip.latestFix ?? trip.start;
  const routeNm = calculateDistanceNm(from, destination);
  const departureAt = Math.max(now, trip.departureAt);
  return { from, routeNm, etaAt: calculateEta({ departureAt, routeNm, speedKn: trip.speedKn }) };
}
