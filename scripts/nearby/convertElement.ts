import { iso1A2Code } from "@rapideditor/country-coder";

import { classifyTags, isBroadcastStation, isOutOfService, listChannelValues } from "./osmTags";
import { getElementPosition, type OsmTags, type OverpassElement } from "./overpassFile";
import { parseChannels } from "./parseChannels";
import type { LatLng } from "../../domain/geo/latLng";
import { normaliseText } from "../../domain/input/normaliseText";
import { parsePhoneNumber } from "../../domain/input/parsePhoneNumber";
import { LIMITS } from "../../domain/limits";
import { type Category, CHANNEL_SEPARATOR, type Poi } from "../../domain/nearby/poi";

/** What became of one element in one category. */
export type Conversion =
  | { status: "converted"; category: Category; poi: Poi }
  | { status: "skipped"; elementId: string; reason: string };

const SOURCE = "© OpenStreetMap contributors, ODbL";

/** Carries digital selective calling only; voice is prohibited on it. */
const DSC_CHANNEL = "70";

/** Lifeboat and radio stations are often unnamed in OpenStreetMap, and are useful all the same. */
const DEFAULT_NAMES: Partial<Record<Category, string>> = {
  lifeboat: "Lifeboat station",
  vhf: "VHF station",
};

function readName(tags: OsmTags): string {
  const name = normaliseText(tags.name || tags["seamark:name"] || "").normalize();
  return name.length > LIMITS.nameLength ? `${name.slice(0, LIMITS.nameLength - 1)}…` : name;
}

function readChannels(tags: OsmTags): string | undefined {
  const channels = listChannelValues(tags)
    .flatMap((value) => parseChannels(value) ?? [])
    .filter((channel) => channel !== DSC_CHANNEL);
  return [...new Set(channels)].join(CHANNEL_SEPARATOR) || undefined;
}

function readPhoneNumber(tags: OsmTags, { lat, lon }: LatLng): string | undefined {
  const [firstNumber] = (tags.phone ?? tags["contact:phone"] ?? "").split(";");
  if (!firstNumber) return undefined;
  return parsePhoneNumber(firstNumber, iso1A2Code([lon, lat]) ?? "").phoneNumber?.number;
}

export function convertElement(element: OverpassElement): Conversion[] {
  const { tags } = element;
  const elementId = `${element.type}/${element.id}`;
  const classifications = classifyTags(tags);
  if (classifications.length === 0) {
    return [{ status: "skipped", elementId, reason: "no tag selects a category" }];
  }

  const position = getElementPosition(element);
  const channels = readChannels(tags);

  return classifications.map(({ category, type, skipReason }): Conversion => {
    const skipElement = (reason: string): Conversion => ({
      status: "skipped",
      elementId,
      reason: `${category}: ${reason}`,
    });
    const name = readName(tags) || DEFAULT_NAMES[category];
    if (skipReason) return skipElement(skipReason);
    if (isOutOfService(tags)) return skipElement("proposed, under construction or disused");
    if (!position) return skipElement('no position; end the query with "out center"');
    if (!name) return skipElement("no name");
    if (category === "vhf" && !channels) return skipElement("no valid voice channel");

    const poiTags = {
      type,
      ...(isBroadcastStation(tags) ? { broadcastChannel: channels } : { channel: channels }),
      phone: readPhoneNumber(tags, position),
      source: SOURCE,
    };
    return {
      status: "converted",
      category,
      poi: { id: elementId, name, ...position, tags: poiTags },
    };
  });
}
