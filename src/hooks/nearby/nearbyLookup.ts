import type { NearbyCache } from "./nearbyCache";
import type { LatLng } from "../../../domain/geo/latLng";
import { getGridCell } from "../../../domain/nearby/gridCell";
import { selectNearbyPois } from "../../../domain/nearby/nearbyPois";
import { CATEGORIES } from "../../../domain/nearby/poi";

const PORT_NAME_RADIUS_KM = 2;

export function createNearbyLookup(cache: NearbyCache) {
  /** Returns null if no port is within 2 km, or if the area is neither stored nor reachable. */
  async function findNearestPortName(position: LatLng): Promise<string | null> {
    const cell = getGridCell(position);
    const ports = await cache
      .loadCell("ports", cell)
      .catch(() => cache.readSurroundingCells("ports", cell));
    return selectNearbyPois(ports?.items ?? [], position, PORT_NAME_RADIUS_KM)[0]?.name ?? null;
  }

  // One request at a time, so that a weak signal is left free for the trip's registration.
  async function refreshCells(positions: LatLng[]): Promise<void> {
    for (const category of CATEGORIES) {
      for (const position of positions) await cache.refreshCell(category, getGridCell(position));
    }
  }

  /** Stores every category around `positions` for use offline. Stops at the first failure. */
  function prefetchNearby(positions: LatLng[]): void {
    // The Nearby screen requests what is missing, and reports a failure then.
    refreshCells(positions).catch(() => {});
  }

  return { findNearestPortName, prefetchNearby };
}
