import type { Report } from "../../../domain/track/reportCodec";

/** About 9 MB of a response's 32 MB, and more than 30 days of reports every 15 s. */
const MAX_REPORT_COUNT = 200_000;

/** Thins a track evenly if it is too long for one response. The first and last reports are kept. */
export function limitReports(reports: Report[]): Report[] {
  const stride = Math.ceil(reports.length / MAX_REPORT_COUNT);
  return reports.filter((_, index) => index % stride === 0 || index === reports.length - 1);
}
