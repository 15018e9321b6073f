import { type Bounds, calculateBounds } from "../geo/bounds";
import type { LatLng } from "../geo/latLng";

/** About 15 nm of latitude, so that a day trip's destination is in view. */
const SINGLE_POSITION_SPAN_DEG = 0.25;

const UNKNOWN_POSITION_BOUNDS: Bounds = {
  centre: { lat: 52, lon: -3 },
  latSpanDeg: 14,
  lonSpanDeg: 20,
};

export function calculatePlanningBounds(
  positions: readonly LatLng[],
  fallbackCentre?: LatLng,
): Bounds {
  const centre = positions[0] ?? fallbackCentre;
  if (centre && positions.length < 2)
    return { centre, latSpanDeg: SINGLE_POSITION_SPAN_DEG, lonSpanDeg: SINGLE_POSITION_SPAN_DEG };
  return calculateBounds(positions) ?? UNKNOWN_POSITION_BOUNDS;
}
