import type { Firestore } from "firebase-admin/firestore";
import { renderToStaticMarkup } from "react-dom/server";
import * as z from "zod";

import { MessageContent } from "./components/MessageContent";
import { toFollowedTrip } from "./followedTrip";
import { PAGE_MESSAGES } from "./pageMessages";
import { renderTrip, toReadings } from "./renderTrip";
import { resolveLink } from "./resolveLink";
import type { FollowerUpdate } from "../../../domain/follower/followerUpdate";
import { encodeTrack } from "../../../domain/follower/trackCodec";
import type { Fix } from "../../../domain/track/fix";
import { decodeReport } from "../../../domain/track/reportCodec";
import { simplifyTrack } from "../../../domain/track/simplifyTrack";
import { selectPreciseFixes } from "../../../domain/track/trackDistance";
import type { Dependencies } from "../dependencies";
import { readReportsSince } from "../trips/reportChunks";
import type { TripDocument } from "../trips/tripDocument";

/** Bounds a response at about 40 KB, however long the trip is. */
const MAX_TRACK_POINT_COUNT = 5000;

/** A missing or malformed parameter means that the browser has nothing yet. */
const querySchema = z.object({
  cursor: z.coerce.number().int().min(0).catch(0),
  revision: z.string().catch(""),
});

async function readNewFixes(
  firestore: Firestore,
  trip: TripDocument,
  cursor: number,
): Promise<Fix[]> {
  if (cursor >= trip.reportCount) return [];
  const fixes = (await readReportsSince(firestore, trip.id, cursor)).map(decodeReport);
  return simplifyTrack(selectPreciseFixes(fixes), MAX_TRACK_POINT_COUNT);
}

/** Returns what has changed since the `cursor` and `revision` in `query`. */
export async function readUpdate(
  { firestore, getCurrentTime }: Dependencies,
  token: string,
  query: unknown,
): Promise<FollowerUpdate> {
  const [link, serverTime] = await Promise.all([resolveLink(firestore, token), getCurrentTime()]);
  if (link.status !== "active") {
    const message = PAGE_MESSAGES[link.status];
    const html = renderToStaticMarkup(<MessageContent message={message} />);
    return { serverTime, finalPage: { title: message.title, html } };
  }

  const { cursor, revision } = querySchema.parse(query);
  const trip = toFollowedTrip(link.trip, link.kind, serverTime);
  const rendering = renderTrip(trip);
  return {
    serverTime,
    ...toReadings(trip),
    cursor: link.trip.reportCount,
    track: encodeTrack(await readNewFixes(firestore, link.trip, cursor)),
    replacement: rendering.view.revision === revision ? undefined : rendering,
  };
}
