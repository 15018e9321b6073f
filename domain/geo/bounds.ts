import { wrapLongitude } from "./geodesy";
import type { LatLng } from "./latLng";

export type Bounds = { centre: LatLng; latSpanDeg: number; lonSpanDeg: number };

/** Keeps a map from zooming to street level on a single position. About 2 km. */
const MIN_SPAN_DEG = 0.02;

/** Returns the box around `positions`, the short way across the antimeridian; null if there are none. */
export function calculateBounds(positions: readonly LatLng[]): Bounds | null {
  const [first] = positions;
  if (!first) return null;

  let [south, north, west, east] = [first.lat, first.lat, first.lon, first.lon];
  for (const { lat, lon } of positions) {
    const unwrappedLon = first.lon + wrapLongitude(lon - first.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, unwrappedLon);
    east = Math.max(east, unwrappedLon);
  }
  return {
    centre: { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) },
    latSpanDeg: Math.max(north - south, MIN_SPAN_DEG),
    lonSpanDeg: Math.max(east - west, MIN_SPAN_DEG),
  };
}
