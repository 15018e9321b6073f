import { type Bounds, calculateBounds } from "../../../domain/geo/bounds";
import type { LatLng } from "../../../domain/geo/latLng";
import { listRoutePositions } from "../../../domain/trip/sailPlan";
import type { Trip } from "../../../domain/trip/trip";

const WORLD_BOUNDS: Bounds = { centre: { lat: 30, lon: 0 }, latSpanDeg: 90, lonSpanDeg: 120 };

/** Returns the box around the route, the boat and `positions`; the world before the first fix. */
export function calculateTripBounds(trip: Trip, positions: readonly LatLng[]): Bounds {
  const route = trip.mode === "sailPlan" ? listRoutePositions(trip) : [];
  const boat = trip.latestFix ? [trip.latestFix] : [];
  return calculateBounds([...route, ...boat, ...positions]) ?? WORLD_BOUNDS;
}
