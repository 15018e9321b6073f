import type { OsmTags } from "./overpassFile";
import type { Category } from "../../domain/nearby/poi";

/** A category that the tags select, with the reason to leave the element out of it, if any. */
type Classification = { category: Category; type: string; skipReason?: string };

const CHANNEL_KEY = /^(vhf|vhf_channel|contact:vhf|seamark:[^:]+:channel)$/;
const LIFECYCLE_KEYS = ["proposed", "construction", "disused", "abandoned"];
const LIFEBOAT_VALUES = ["water_rescue", "marine_rescue", "lifeboat_station"];

const VHF_TYPES_BY_SEAMARK: Record<string, string> = {
  "calling-in_point": "vts",
  signal_station_traffic: "signalStation",
  coastguard_station: "coastguard",
  gate: "lock",
};

/** OpenStreetMap separates a key's values with semicolons. */
function hasValue(tags: OsmTags, key: string, ...values: string[]): boolean {
  return (tags[key] ?? "").split(";").some((value) => values.includes(value.trim()));
}

function isSet(tags: OsmTags, key: string): boolean {
  return key in tags && !hasValue(tags, key, "no");
}

export function listChannelValues(tags: OsmTags): string[] {
  return Object.entries(tags)
    .filter(([key]) => CHANNEL_KEY.test(key) && !hasValue(tags, key, "yes", "no"))
    .map(([, value]) => value);
}

export function isOutOfService(tags: OsmTags): boolean {
  return LIFECYCLE_KEYS.some((key) => isSet(tags, key) || hasValue(tags, "harbour", key));
}

/** True for a transmitter that does not answer calls. */
export function isBroadcastStation(tags: OsmTags): boolean {
  return (
    hasValue(tags, "seamark:type", "signal_station_warning") ||
    /broadcast|weather|facsimile|time_signal/.test(tags["seamark:radio_station:category"] ?? "")
  );
}

function classifyPort(tags: OsmTags): Classification | null {
  const isMarina = hasValue(tags, "leisure", "marina");
  const isHarbour = hasValue(tags, "seamark:type", "harbour") || isSet(tags, "harbour");
  if (!isMarina && !isHarbour) return null;
  const hasMarinaCategory = tags["seamark:harbour:category"]?.includes("marina");
  return { category: "ports", type: isMarina || hasMarinaCategory ? "marina" : "harbour" };
}

function classifyVhfStation(tags: OsmTags): Classification | null {
  if (listChannelValues(tags).length === 0) return null;
  if (isBroadcastStation(tags)) return { category: "vhf", type: "safetyBroadcast" };
  const type = classifyPort(tags)?.type ?? VHF_TYPES_BY_SEAMARK[tags["seamark:type"] ?? ""];
  return { category: "vhf", type: type ?? "radioStation" };
}

function classifyLifeboatStation(tags: OsmTags): Classification | null {
  const isRescueStation =
    hasValue(tags, "seamark:type", "rescue_station") ||
    hasValue(tags, "emergency", ...LIFEBOAT_VALUES) ||
    hasValue(tags, "amenity", "lifeboat_station");
  if (!isRescueStation) return null;
  const hasLifeboat = (tags["seamark:rescue_station:category"] ?? "lifeboat").includes("lifeboat");
  const skipReason = hasLifeboat ? undefined : "rescue station without a lifeboat";
  return { category: "lifeboat", type: "lifeboatStation", skipReason };
}

function classifyDiveSite(tags: OsmTags): Classification | null {
  const isDiveSpot = isSet(tags, "scuba_diving:divespot");
  if (!isDiveSpot && !hasValue(tags, "sport", "scuba_diving")) return null;
  const isPremises =
    hasValue(tags, "amenity", "dive_centre") || isSet(tags, "shop") || isSet(tags, "club");
  const isWreck = hasValue(tags, "seamark:type", "wreck") || hasValue(tags, "historic", "wreck");
  const skipReason = isPremises && !isDiveSpot ? "dive centre, shop or club" : undefined;
  return { category: "diving", type: isWreck ? "wreck" : "diveSite", skipReason };
}

/** Returns one classification per category, so a marina with a channel has two. */
export function classifyTags(tags: OsmTags): Classification[] {
  return [classifyPort, classifyVhfStation, classifyLifeboatStation, classifyDiveSite]
    .map((classify) => classify(tags))
    .filter((classification) => classification !== null);
}
