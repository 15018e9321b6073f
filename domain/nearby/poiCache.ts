import type { NearbyResponse } from "./requests";
import { DAY_MS } from "../units";

/** The response for one category and grid cell. */
export type PoiCache = NearbyResponse & { fetchedAt: number };

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

export function isCacheFresh({ fetchedAt }: PoiCache, now: number): boolean {
  return now - fetchedAt < MAX_CACHE_AGE_MS;
}

/** Returns the newest copy of each POI, dated as the oldest of `caches`; null if there are none. */
export function mergeCaches(caches: readonly PoiCache[]): PoiCache | null {
  const oldestFirst = [...caches].sort((a, b) => a.fetchedAt - b.fetchedAt);
  const [oldest] = oldestFirst;
  if (!oldest) return null;

  const poisById = new Map(oldestFirst.flatMap(({ items }) => items).map((poi) => [poi.id, poi]));
  return {
    items: [...poisById.values()],
    isCovered: caches.some(({ isCovered }) => isCovered),
    fetchedAt: oldest.fetchedAt,
  };
}
