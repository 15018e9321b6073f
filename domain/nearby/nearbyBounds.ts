import { type Bounds, calculateBounds } from "../geo/bounds";
import type { LatLng } from "../geo/latLng";

/** With more, the markers of a crowded harbour overlap. */
const FITTED_POI_COUNT = 5;

const EMPTY_SPAN_DEG = 0.4;

/** Returns the box around `position` and the first of `nearestFirst`; the wider area if it is empty. */
export function calculateNearbyBounds(position: LatLng, nearestFirst: readonly LatLng[]): Bounds {
  const fittedPois = nearestFirst.slice(0, FITTED_POI_COUNT);
  const bounds = fittedPois.length > 0 ? calculateBounds([position, ...fittedPois]) : null;
  return bounds ?? { centre: position, latSpanDeg: EMPTY_SPAN_DEG, lonSpanDeg: EMPTY_SPAN_DEG };
}
