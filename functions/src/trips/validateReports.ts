import { CLOCK_SKEW_MS } from "./clientTime";
import { type Report, reportSchema } from "../../../domain/track/reportCodec";
import type { PostReportsResponse } from "../../../domain/trip/requests";
import type { Trip } from "../../../domain/trip/trip";
import { MINUTE_MS } from "../../../domain/units";

/** The first fix can predate the tap on Start, and a receiver's clock can differ from the phone's. */
const FIX_TIME_TOLERANCE_MS = 2 * MINUTE_MS;

type TripPeriod = Pick<Trip, "startedAt" | "endedAt">;

function findRejectionReason(
  [recordedAt, lat, lon]: Report,
  { startedAt, endedAt }: TripPeriod,
  now: number,
) {
  if (lat === 0 && lon === 0) return "nullPosition";
  if (recordedAt < startedAt - FIX_TIME_TOLERANCE_MS) return "beforeStart";
  if (endedAt !== null && recordedAt > endedAt + CLOCK_SKEW_MS) return "afterEnd";
  if (recordedAt > now + FIX_TIME_TOLERANCE_MS) return "inFuture";
  return null;
}

/** Validates each of `uncheckedReports` alone, so that an invalid one never blocks the others. */
export function validateReports(uncheckedReports: unknown[], trip: TripPeriod, now: number) {
  const validReports: Report[] = [];
  const rejectedReports: PostReportsResponse["rejectedReports"] = [];
  uncheckedReports.forEach((uncheckedReport, index) => {
    const report = reportSchema.safeParse(uncheckedReport).data;
    const reason = report ? findRejectionReason(report, trip, now) : "malformed";
    if (reason) rejectedReports.push({ index, reason });
    else if (report) validReports.push(report);
  });
  return { validReports, rejectedReports };
}
