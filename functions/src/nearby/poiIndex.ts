import { around } from "geokdbush";
import KDBush from "kdbush";

import type { LatLng } from "../../../domain/geo/latLng";
import type { Poi } from "../../../domain/nearby/poi";

export type PoiIndex = {
  /** Returns the POIs within a great-circle distance of `radiusKm`, nearest first. */
  findWithin(position: LatLng, radiusKm: number, maxCount?: number): Poi[];
};

export function createPoiIndex(pois: readonly Poi[]): PoiIndex {
  const tree = new KDBush(pois.length);
  for (const { lat, lon } of pois) tree.add(lon, lat);
  tree.finish();

  return {
    findWithin: ({ lat, lon }, radiusKm, maxCount = Infinity) =>
      around(tree, lon, lat, maxCount, radiusKm)
        .map((index) => pois[index])
        .filter((poi) => poi !== undefined),
  };
}
