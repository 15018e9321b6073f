import { FieldPath, type Firestore, GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";

import type { PastTrip, TrackSummary } from "../../../domain/history/pastTrip";
import {
  encodeCursor,
  type ListTripsRequest,
  type TripPage,
} from "../../../domain/history/requests";
import { summariseTrack } from "../../../domain/history/trackSummary";
import type { RequestContext } from "../http/defineEndpoint";
import { readReports } from "../trips/reportChunks";
import { toTrip } from "../trips/toTrip";
import { getTripsRef, type TripDocument } from "../trips/tripDocument";

const PAGE_SIZE = 25;

/** Each calculation holds a whole track in memory. */
const CONCURRENT_SUMMARY_COUNT = 4;

/** Calculated here and not in `endTrip`, which must stay fast and can precede a backlog. */
async function getCurrentSummary(firestore: Firestore, trip: TripDocument): Promise<TrackSummary> {
  if (trip.summary?.reportCount === trip.reportCount) return trip.summary;

  const summary = summariseTrack(await readReports(firestore, trip.id));
  await getTripsRef(firestore)
    .doc(trip.id)
    .update({ summary })
    .catch((error: { code?: unknown }) => {
      // The trip can be deleted while its reports are read.
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
  return summary;
}

async function toPastTrip(firestore: Firestore, trip: TripDocument): Promise<PastTrip> {
  const summary = await getCurrentSummary(firestore, trip);
  return { trip: toTrip(trip), summary, wasOverdue: trip.wasOverdue };
}

/** Returns one page of the caller's ended trips, newest first. */
export async function listTrips(
  { firestore, userId }: RequestContext,
  { cursor }: ListTripsRequest,
): Promise<TripPage> {
  const query = getTripsRef(firestore)
    .where("userId", "==", userId)
    .where("status", "==", "ended")
    .orderBy("startedAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE + 1);
  const { docs } = await (cursor ? query.startAfter(cursor.startedAt, cursor.id) : query).get();

  const trips = docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastTrip = trips.at(-1);
  return {
    trips: await pMap(trips, (trip) => toPastTrip(firestore, trip), {
      concurrency: CONCURRENT_SUMMARY_COUNT,
    }),
    nextCursor: lastTrip && docs.length > PAGE_SIZE ? encodeCursor(lastTrip) : null,
  };
}
