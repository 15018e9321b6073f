import { decode, encode } from "@googlemaps/polyline-codec";

import type { Fix } from "../track/fix";
import { SECOND_MS } from "../units";

export type TrackPoint = Pick<Fix, "lat" | "lon" | "recordedAt">;

/** An encoded polyline, then each point's seconds since the previous point or, first, the epoch. */
export type EncodedTrack = [polyline: string, ...deltasSec: number[]];

export function encodeTrack(points: readonly TrackPoint[]): EncodedTrack {
  const timesSec = points.map(({ recordedAt }) => Math.floor(recordedAt / SECOND_MS));
  return [
    encode(points.map(({ lat, lon }) => [lat, lon])),
    ...timesSec.map((timeSec, index) => timeSec - (timesSec[index - 1] ?? 0)),
  ];
}

function decodeTrack([polyline, ...deltasSec]: EncodedTrack): TrackPoint[] {
  let recordedAt = 0;
  return decode(polyline).map(([lat, lon], index) => {
    recordedAt += (deltasSec[index] ?? 0) * SECOND_MS;
    return { lat, lon, recordedAt };
  });
}

/** Returns `track` with the points of `addition`, in time order and without duplicates. */
export function mergeTrack(track: readonly TrackPoint[], addition: EncodedTrack): TrackPoint[] {
  const pointsByTime = new Map(
    [...track, ...decodeTrack(addition)].map((point) => [point.recordedAt, point]),
  );
  return [...pointsByTime.values()].sort((first, second) => first.recordedAt - second.recordedAt);
}
