import type { Fix } from "../../../domain/track/fix";
import { decodeReport, type Report } from "../../../domain/track/reportCodec";

/** Returns the newest of `latestFix` and `reports`, so that a position never moves back in time. */
export function selectLatestFix(latestFix: Fix | null, reports: Report[]): Fix | null {
  return reports
    .map(decodeReport)
    .reduce(
      (latest, fix) => (latest && latest.recordedAt >= fix.recordedAt ? latest : fix),
      latestFix,
    );
}
