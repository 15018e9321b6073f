import { format } from "date-fns/format";
import XmlBuilder from "fast-xml-builder";

import { formatTripTitle, formatTripVessel } from "./tripText";
import type { Fix } from "../track/fix";
import type { Trip } from "../trip/trip";

/** XML 1.0 cannot represent these, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function toXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, "");
}

function toTrackPoint({ lat, lon, recordedAt }: Fix) {
  // GPX coordinates are xsd:decimal, which has no exponent, and its longitudes exclude +180.
  return {
    "@_lat": lat.toFixed(5),
    "@_lon": (lon === 180 ? -180 : lon).toFixed(5),
    time: new Date(recordedAt).toISOString(),
  };
}

/** Example: `2027-06-12-portsmouth-to-cowes.gpx`. It holds only ASCII letters, digits and hyphens. */
function buildFileName(trip: Trip): string {
  const unaccentedTitle = formatTripTitle(trip)
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "");
  const words = unaccentedTitle.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${[format(trip.startedAt, "yyyy-MM-dd"), ...words].join("-")}.gpx`;
}

/** Returns a GPX 1.1 file with one track. */
export function buildGpxFile(trip: Trip, fixes: readonly Fix[]) {
  const name = toXmlText(formatTripTitle(trip));
  const content = new XmlBuilder({ ignoreAttributes: false }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Shoreward",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      metadata: { name, time: new Date(trip.startedAt).toISOString() },
      trk: {
        name,
        desc: toXmlText(formatTripVessel(trip)),
        trkseg: { trkpt: fixes.map(toTrackPoint) },
      },
    },
  });
  return { name: buildFileName(trip), mimeType: "application/gpx+xml", content };
}
