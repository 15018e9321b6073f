import { CHANNEL_SEPARATOR, type Poi } from "./poi";

const TYPE_LABELS: Record<string, string> = {
  port: "Port",
  harbour: "Harbour",
  marina: "Marina",
  portRadio: "Harbour radio",
  vts: "Vessel traffic service",
  lock: "Lock",
  signalStation: "Signal station",
  coastguard: "Coastguard",
  coastwatch: "Coastwatch lookout",
  radioStation: "Radio station",
  safetyBroadcast: "Safety broadcasts",
  lifeboatStation: "Lifeboat station",
  diveSite: "Dive site",
  inlandDiveSite: "Inland dive site",
  reef: "Reef",
  wreck: "Wreck",
  protectedWreck: "Protected wreck, licence needed",
};

export function getPoiTypeLabel({ tags }: Poi): string {
  return TYPE_LABELS[tags.type] ?? "Place";
}

/** Examples: `12`, `16 or 12`. */
export function formatChannels(channels: string): string {
  return channels.split(CHANNEL_SEPARATOR).join(" or ");
}

/** Examples: `Marina · Ch 80`, `Listen only · Ch 63`, `Wreck`. */
export function summarisePoi(poi: Poi): string {
  const { channel, broadcastChannel } = poi.tags;
  if (channel) return `${getPoiTypeLabel(poi)} · Ch ${formatChannels(channel)}`;
  if (broadcastChannel) return `Listen only · Ch ${formatChannels(broadcastChannel)}`;
  return getPoiTypeLabel(poi);
}

/** Returns three figures, as a bearing is written at sea. Example: `045°`. */
export function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) % 360).padStart(3, "0")}°`;
}
