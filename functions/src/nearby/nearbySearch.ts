import { readFileSync } from "node:fs";
import path from "node:path";

import { createPoiIndex, type PoiIndex } from "./poiIndex";
import type { LatLng } from "../../../domain/geo/latLng";
import { CATEGORIES, type Category, poiSchema } from "../../../domain/nearby/poi";
import type { NearbyRequest, NearbyResponse } from "../../../domain/nearby/requests";

/** Less than the 40 km from Dover to Calais, so that a coast does not cover the one opposite. */
const COVERAGE_RADIUS_KM = 35;

/** Returns a search of `<dataDirectory>/<category>.json`. Each file is read on its first use. */
export function createNearbySearch(dataDirectory: string) {
  const indexes: Partial<Record<Category, PoiIndex>> = {};

  function loadIndex(category: Category): PoiIndex {
    const json = readFileSync(path.join(dataDirectory, `${category}.json`), "utf8");
    return createPoiIndex(poiSchema.array().parse(JSON.parse(json)));
  }

  function getIndex(category: Category): PoiIndex {
    return (indexes[category] ??= loadIndex(category));
  }

  function isInCoverage(position: LatLng): boolean {
    return CATEGORIES.some(
      (category) => getIndex(category).findWithin(position, COVERAGE_RADIUS_KM, 1).length > 0,
    );
  }

  return function searchNearby({ category, radiusKm, ...position }: NearbyRequest): NearbyResponse {
    const items = getIndex(category).findWithin(position, radiusKm);
    return { items, isCovered: items.length > 0 || isInCoverage(position) };
  };
}
