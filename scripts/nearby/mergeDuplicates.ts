import type { Conversion } from "./convertElement";
import { calculateDistanceNm } from "../../domain/geo/geodesy";
import type { Poi } from "../../domain/nearby/poi";
import { METRES_PER_NM } from "../../domain/units";

const DUPLICATE_RADIUS_NM = 500 / METRES_PER_NM;

function hasConflictingChannels({ tags: a }: Poi, { tags: b }: Poi): boolean {
  const areChannelsDifferent = Boolean(a.channel && b.channel) && a.channel !== b.channel;
  return areChannelsDifferent || a.broadcastChannel !== b.broadcastChannel;
}

function isDuplicate(a: Poi, b: Poi): boolean {
  return calculateDistanceNm(a, b) <= DUPLICATE_RADIUS_NM && !hasConflictingChannels(a, b);
}

/**
 * A place is often mapped as both a node and an area, and exports overlap. Keeps the first POI of
 * each place, with any tags that only its duplicates have, and marks the others as skipped.
 */
export function mergeDuplicates(conversions: readonly Conversion[]): Conversion[] {
  const seenIds = new Set<string>();
  const keptByName = new Map<string, Poi[]>();

  return conversions.map((conversion): Conversion => {
    if (conversion.status === "skipped") return conversion;
    const { category } = conversion;
    const poi = { ...conversion.poi };
    const idKey = `${category}/${poi.id}`;
    const nameKey = `${category}/${poi.name.toLowerCase()}`;
    const sameNamePois = keptByName.get(nameKey) ?? [];

    const original = sameNamePois.find((keptPoi) => isDuplicate(keptPoi, poi));
    if (original) {
      const { channel = poi.tags.channel, phone = poi.tags.phone } = original.tags;
      original.tags = { ...original.tags, channel, phone };
    }
    if (original || seenIds.has(idKey)) {
      return { status: "skipped", elementId: poi.id, reason: `${category}: duplicate` };
    }

    seenIds.add(idKey);
    keptByName.set(nameKey, [...sameNamePois, poi]);
    return { status: "converted", category, poi };
  });
}
