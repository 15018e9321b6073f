import type { EncodedTrack } from "./trackCodec";
import type { LatLng } from "../geo/latLng";
import type { Fix } from "../track/fix";

type RouteMarkerKind = "start" | "waypoint" | "destination";
export type BoatMarkerKind = "current" | "stale" | "overdue";

/** The values that change with every report. */
export type Readings = {
  fix: Omit<Fix, "accuracyM"> | null;
  batteryPercent: number | null;
};

/** What the browser needs besides the markup. It changes only with the trip's plan or state. */
export type TripView = {
  /** A hash of the other fields and of the markup without its live texts. */
  revision: string;
  title: string;
  timeZone: string;
  etaAt: number | null;
  route: (LatLng & { kind: RouteMarkerKind })[];
  boatMarkerKind: BoatMarkerKind;
};

/** Embedded in the page. The track follows in the first poll, so that it never delays the text. */
export type TripSnapshot = Readings & { serverTime: number; view: TripView };

export type TripUpdate = Readings & {
  serverTime: number;
  /** The trip's `reportCount`, which the next poll sends back. */
  cursor: number;
  /** The points that arrived after the request's `cursor`, whenever they were recorded. */
  track: EncodedTrack;
  /** Present when the request's `revision` is out of date. */
  replacement?: { view: TripView; html: string };
};

/** The trip has ended or the token is unknown: `html` replaces the whole page. */
export type FinalUpdate = { serverTime: number; finalPage: { title: string; html: string } };

/** The response of `followerPage/<token>/updates`. */
export type FollowerUpdate = TripUpdate | FinalUpdate;
