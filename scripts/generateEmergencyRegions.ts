// Merges country-coder's borders into one region per emergency number. Without the land borders
// between countries that share a number, the data is small enough for the phone bundle.

import { writeFileSync } from "node:fs";

import { borders, featuresContaining, type RegionFeature } from "@rapideditor/country-coder";
import { union } from "@turf/union";
import type { Feature, MultiPolygon } from "geojson";

import { getEmergencyNumber } from "../domain/country";
import { groupBy } from "../domain/groupBy";

/** A territory counts as a country, so the smallest match is used: Bermuda does not use 999. */
function getFeatureNumber({ properties }: RegionFeature): string {
  const territory = featuresContaining(properties.id).find((match) => match.properties.iso1A2);
  return getEmergencyNumber(territory?.properties.iso1A2 ?? null);
}

const featuresByNumber = groupBy(
  borders.features.filter(({ geometry }) => geometry),
  getFeatureNumber,
);

const regions = [...featuresByNumber].map(([emergencyNumber, features]) => ({
  emergencyNumber,
  coordinates: union({ type: "FeatureCollection", features: features as Feature<MultiPolygon>[] })
    ?.geometry.coordinates,
}));

writeFileSync("domain/emergency/emergencyRegions.json", `${JSON.stringify(regions)}\n`);
