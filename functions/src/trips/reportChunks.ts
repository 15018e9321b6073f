import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";

import { getTripsRef, type TripDocument } from "./tripDocument";
import { groupBy } from "../../../domain/groupBy";
import type { Report } from "../../../domain/track/reportCodec";
import { MINUTE_MS, SECOND_MS } from "../../../domain/units";

/** At one report a second, a chunk holds at most 1,800 reports, about 90 KB. */
const CHUNK_DURATION_MS = 30 * MINUTE_MS;
const VALUES_PER_REPORT: Report["length"] = 5;

/** `trips/{tripId}/reportChunks/{start of the chunk's period}`. Reports are in arrival order. */
type ReportChunk = {
  /** The reports, concatenated, because Firestore has no nested arrays. */
  values: Report[number][];
  /** For each report, the trip's `reportCount` after the request that stored it. */
  arrivalCounts: number[];
  /** The only indexed field. */
  latestArrivalCount: number;
};

const EMPTY_CHUNK: ReportChunk = { values: [], arrivalCounts: [], latestArrivalCount: 0 };

function getChunksRef(firestore: Firestore, tripId: string) {
  return getTripsRef(firestore)
    .doc(tripId)
    .collection("reportChunks") as CollectionReference<ReportChunk>;
}

function getChunkId([recordedAt]: Report): string {
  return String(recordedAt - (recordedAt % CHUNK_DURATION_MS));
}

/** A trip keeps one report a second, so the second identifies the report. */
function getReportId([recordedAt]: Report): number {
  return Math.floor(recordedAt / SECOND_MS);
}

function listReports({ values, arrivalCounts }: ReportChunk, knownReportCount = 0): Report[] {
  return arrivalCounts.flatMap((arrivalCount, index) => {
    if (arrivalCount <= knownReportCount) return [];
    return [values.slice(index * VALUES_PER_REPORT, (index + 1) * VALUES_PER_REPORT) as Report];
  });
}

function selectNewReports(reports: Report[], storedReports: Report[]): Report[] {
  const knownIds = new Set(storedReports.map(getReportId));
  return reports.filter((report) => {
    const isNew = !knownIds.has(getReportId(report));
    knownIds.add(getReportId(report));
    return isNew;
  });
}

/**
 * Stores those of `reports` that the trip does not have, and returns its new `reportCount`.
 * It reads and then writes, so the transaction's other reads must precede it.
 */
export async function appendReports(
  firestore: Firestore,
  transaction: Transaction,
  trip: Pick<TripDocument, "id" | "reportCount">,
  reports: Report[],
): Promise<number> {
  if (reports.length === 0) return trip.reportCount;

  const chunksRef = getChunksRef(firestore, trip.id);
  const chunkIds = [...new Set(reports.map(getChunkId))];
  const snapshots = await transaction.getAll(...chunkIds.map((id) => chunksRef.doc(id)));
  const chunksById = new Map(snapshots.map((chunk) => [chunk.id, chunk.data()]));
  const storedReports = [...chunksById.values()].flatMap((chunk) =>
    listReports(chunk ?? EMPTY_CHUNK),
  );

  const newReports = selectNewReports(reports, storedReports);
  const reportCount = trip.reportCount + newReports.length;
  for (const [chunkId, chunkReports] of groupBy(newReports, getChunkId)) {
    const { values, arrivalCounts } = chunksById.get(chunkId) ?? EMPTY_CHUNK;
    transaction.set(chunksRef.doc(chunkId), {
      values: [...values, ...chunkReports.flat()],
      arrivalCounts: [...arrivalCounts, ...chunkReports.map(() => reportCount)],
      latestArrivalCount: reportCount,
    });
  }
  return reportCount;
}

/** Returns, in time order, the reports that arrived after `reportCount` was `knownReportCount`. */
export async function readReportsSince(
  firestore: Firestore,
  tripId: string,
  knownReportCount: number,
): Promise<Report[]> {
  const chunks = await getChunksRef(firestore, tripId)
    .where("latestArrivalCount", ">", knownReportCount)
    .get();
  return chunks.docs
    .flatMap((chunk) => listReports(chunk.data(), knownReportCount))
    .sort(([firstRecordedAt], [secondRecordedAt]) => firstRecordedAt - secondRecordedAt);
}

/** Returns the trip's whole track in time order. */
export function readReports(firestore: Firestore, tripId: string): Promise<Report[]> {
  return readReportsSince(firestore, tripId, 0);
}
