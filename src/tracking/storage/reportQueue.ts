import * as z from "zod";

import type { AccountStorage } from "./accountStorage";
import { type Report, reportSchema } from "../../../domain/track/reportCodec";
import type { CrashReportService } from "../../services/types";
import type { LocalTrip, QueueIndex } from "../state/storedState";

export type ReportQueue = ReturnType<typeof createReportQueue>;

const REPORTS_PER_CHUNK = 100;
const CHUNK_KEY_PREFIX = "reports/";

/** An invalid report becomes null, which keeps the index of the reports after it. */
const chunkSchema = z.array(reportSchema.nullable().catch(null));

function getChunkKey(tripId: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${tripId}/${chunkIndex}`;
}

function shiftReport([recordedAt, ...values]: Report, shiftMs: number): Report {
  return [recordedAt + shiftMs, ...values];
}

/** Stores each trip's reports in fixed-size chunks. The trip's `queue` is their index. */
export function createReportQueue(storage: AccountStorage, crashReports: CrashReportService) {
  /** Rejects if the read fails, since a later read can succeed. */
  async function readChunk(tripId: string, chunkIndex: number): Promise<(Report | null)[]> {
    const json = await storage.getItem(getChunkKey(tripId, chunkIndex));
    let reports: (Report | null)[] = [];
    try {
      reports = chunkSchema.parse(JSON.parse(json ?? ""));
    } catch {
      // No retry can repair the chunk, so it must not block the reports that follow it.
      crashReports.captureError(new Error(`Report chunk ${chunkIndex} is missing or corrupt`));
    }
    return Array.from({ length: REPORTS_PER_CHUNK }, (_, index) => reports[index] ?? null);
  }

  /** Writes the chunks and returns the new index. The reports are queued once that is persisted. */
  async function appendReports({ base, queue }: LocalTrip, reports: Report[]): Promise<QueueIndex> {
    if (reports.length === 0) return queue;
    let chunkIndex = Math.floor(queue.recordedCount / REPORTS_PER_CHUNK);
    const tailLength = queue.recordedCount % REPORTS_PER_CHUNK;
    const tailChunk = tailLength > 0 ? await readChunk(base.id, chunkIndex) : [];
    const unwrittenReports = [
      ...tailChunk.slice(0, tailLength),
      ...reports.map((report) => shiftReport(report, -queue.timeShiftMs)),
    ];
    while (unwrittenReports.length > 0) {
      const chunk = unwrittenReports.splice(0, REPORTS_PER_CHUNK);
      await storage.setItem(getChunkKey(base.id, chunkIndex), JSON.stringify(chunk));
      chunkIndex += 1;
    }
    return { ...queue, recordedCount: queue.recordedCount + reports.length };
  }

  /** Returns the reports from `startIndex` up to, and excluding, `endIndex`. */
  async function readReports(
    { base, queue }: LocalTrip,
    startIndex: number,
    endIndex: number,
  ): Promise<Report[]> {
    const firstChunkIndex = Math.floor(startIndex / REPORTS_PER_CHUNK);
    const chunkCount = Math.ceil(endIndex / REPORTS_PER_CHUNK) - firstChunkIndex;
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => readChunk(base.id, firstChunkIndex + index)),
    );
    const offset = firstChunkIndex * REPORTS_PER_CHUNK;
    return chunks
      .flat()
      .slice(startIndex - offset, endIndex - offset)
      .filter((report) => report !== null)
      .map((report) => shiftReport(report, queue.timeShiftMs));
  }

  /** Removes the chunks of every trip that is not in `trips`. */
  async function removeOrphanedChunks(trips: LocalTrip[]): Promise<void> {
    const orphanedKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(CHUNK_KEY_PREFIX) && !trips.some(({ base }) => key.includes(base.id)),
    );
    // AsyncStorage rejects an empty list of keys.
    if (orphanedKeys.length > 0) await storage.multiRemove(orphanedKeys);
  }

  return { appendReports, readReports, removeOrphanedChunks };
}
