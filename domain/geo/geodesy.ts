import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";

import type { LatLng } from "./latLng";

const IN_NAUTICAL_MILES = { units: "nauticalmiles" } as const;
const ANTIPODAL_DISTANCE_NM = distance([0, 0], [180, 0], IN_NAUTICAL_MILES);

/** Returns the great-circle distance. */
export function calculateDistanceNm(from: LatLng, to: LatLng): number {
  const distanceNm = distance([from.lon, from.lat], [to.lon, to.lat], IN_NAUTICAL_MILES);
  // Rounding makes the library's haversine NaN for some antipodal pairs.
  return Number.isNaN(distanceNm) && from.lat === -to.lat ? ANTIPODAL_DISTANCE_NM : distanceNm;
}

/** Returns the initial true bearing, from 0 up to 360. */
export function calculateBearingDeg(from: LatLng, to: LatLng): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** Returns the equivalent of `lon` from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns the position `distanceNm` from `from` along the great circle at `bearingDeg`. */
export function offsetPosition(from: LatLng, distanceNm: number, bearingDeg: number): LatLng {
  const point = destination([from.lon, from.lat], distanceNm, bearingDeg, IN_NAUTICAL_MILES);
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns the position at `fraction` (0 to 1) of the shorter great-circle arc. */
export function interpolatePosition(from: LatLng, to: LatLng, fraction: number): LatLng {
  return offsetPosition(
    from,
    calculateDistanceNm(from, to) * fraction,
    calculateBearingDeg(from, to),
  );
}

/** Returns the sum of the great-circle legs between consecutive `positions`. */
export function calculatePathNm(positions: readonly LatLng[]): number {
  return positions.reduce(
    (totalNm, position, index) =>
      totalNm + calculateDistanceNm(positions[index - 1] ?? position, position),
    0,
  );
}
