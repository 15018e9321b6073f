import { type NearbyPoi, selectNearbyPois } from "./nearbyPois";
import type { PoiCache } from "./poiCache";
import type { LatLng } from "../geo/latLng";

/**
 * `expired`: the cell's cache is past its age limit and could not be refreshed.
 * `incomplete`: the cell could not be loaded, so the list comes from the cells around it.
 */
export type Freshness = "current" | "updating" | "expired" | "incomplete";

export type NearbyList = { pois: NearbyPoi[] } & (
  | { status: "loading" }
  | { status: "failed"; error: Error }
  | { status: "loaded"; freshness: Freshness; fetchedAt: number; isCovered: boolean }
);

type ListSources = {
  position: LatLng;
  cellCache: PoiCache | undefined;
  /** Undefined until storage has been read, and null if it holds no surrounding cell. */
  surroundingCache: PoiCache | null | undefined;
  /** The state of the request for the position's own cell. */
  isFetching: boolean;
  error: Error | null;
};

function toList(cache: PoiCache, position: LatLng, freshness: Freshness): NearbyList {
  const { items, fetchedAt, isCovered } = cache;
  const pois = selectNearbyPois(items, position);
  return { status: "loaded", pois, freshness, fetchedAt, isCovered };
}

export function deriveNearbyList(sources: ListSources): NearbyList {
  const { position, cellCache, surroundingCache, isFetching, error } = sources;
  if (cellCache) {
    if (isFetching) return toList(cellCache, position, "updating");
    return toList(cellCache, position, error ? "expired" : "current");
  }
  if (surroundingCache) {
    const list = toList(surroundingCache, position, error ? "incomplete" : "updating");
    // Other cells cover only part of the radius, so they cannot show that nothing is in it.
    if (list.pois.length > 0) return list;
  }
  if (error && surroundingCache !== undefined) return { status: "failed", pois: [], error };
  return { status: "loading", pois: [] };
}
