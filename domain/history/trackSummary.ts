import { decode, encode } from "@googlemaps/polyline-codec";

import type { TrackSummary } from "./pastTrip";
import { prepareTripTrack } from "./tripTrack";
import type { LatLng } from "../geo/latLng";
import type { Report } from "../track/reportCodec";
import { simplifyTrack } from "../track/simplifyTrack";

const OUTLINE_POINT_COUNT = 48;

export function summariseTrack(reports: readonly Report[]): TrackSummary {
  const { distanceNm, line } = prepareTripTrack(reports);
  const outline = encode(
    simplifyTrack(line, OUTLINE_POINT_COUNT).map(({ lat, lon }) => [lat, lon]),
  );
  return { reportCount: reports.length, distanceNm, outline };
}

export function decodeOutline(outline: string): LatLng[] {
  return decode(outline).map(([lat, lon]) => ({ lat, lon }));
}
