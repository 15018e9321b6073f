import type { Poi } from "./poi";
import { NEARBY_RADIUS_KM } from "./requests";
import { calculateBearingDeg, calculateDistanceNm } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";
import { METRES_PER_NM } from "../units";

export type NearbyPoi = Poi & { distanceNm: number; bearingDeg: number };

export function toNearbyPoi(poi: Poi, position: LatLng): NearbyPoi {
  return {
    ...poi,
    distanceNm: calculateDistanceNm(position, poi),
    bearingDeg: calculateBearingDeg(position, poi),
  };
}

/** Returns the POIs within `radiusKm` of `position`, nearest first. */
export function selectNearbyPois(
  pois: readonly Poi[],
  position: LatLng,
  radiusKm = NEARBY_RADIUS_KM,
): NearbyPoi[] {
  const radiusNm = (radiusKm * 1000) / METRES_PER_NM;
  return pois
    .map((poi) => toNearbyPoi(poi, position))
    .filter(({ distanceNm }) => distanceNm <= radiusNm)
    .sort((a, b) => a.distanceNm - b.distanceNm);
}
