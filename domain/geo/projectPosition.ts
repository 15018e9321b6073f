import { wrapLongitude } from "./geodesy";
import type { LatLng } from "./latLng";

export type Point = { x: number; y: number };

/** Projects onto a plane around `centre`, in degrees of latitude: `x` is east and `y` is south. */
export function projectPosition({ lat, lon }: LatLng, centre: LatLng): Point {
  return {
    x: wrapLongitude(lon - centre.lon) * Math.cos((centre.lat * Math.PI) / 180),
    y: centre.lat - lat,
  };
}
