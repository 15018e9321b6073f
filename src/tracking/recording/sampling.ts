import { calculateDistanceNm } from "../../../domain/geo/geodesy";
import { type Fix, isApproximate } from "../../../domain/track/fix";
import {
  CONTINUOUS_PERIOD_MS,
  getReportPeriodMs,
  type IntervalSec,
} from "../../../domain/trip/interval";
import { METRES_PER_NM } from "../../../domain/units";

type Schedule = {
  intervalSec: IntervalSec;
  /** Null before the first fix. An interval change leaves it as it is. */
  nextFixAt: number | null;
  lastRecordedFix: Fix | null;
  previousFix: Fix | null;
};

const CONTINUOUS_DISTANCE_M = 25;
const MAX_EARLY_FRACTION = 0.05;

function hasMoved(from: Fix, to: Fix): boolean {
  const distanceM = calculateDistanceNm(from, to) * METRES_PER_NM;
  return !isApproximate(to) && distanceM >= CONTINUOUS_DISTANCE_M;
}

export function isFixDue(fix: Fix, schedule: Schedule): boolean {
  const { intervalSec, nextFixAt, lastRecordedFix, previousFix } = schedule;
  if (nextFixAt === null || lastRecordedFix === null) return true;

  const scheduledGapMs = nextFixAt - lastRecordedFix.recordedAt;
  const isContinuous = intervalSec === 0 && scheduledGapMs <= CONTINUOUS_PERIOD_MS;
  if (isContinuous && hasMoved(lastRecordedFix, fix)) return true;

  // An early fix is taken if the OS's next one would be further from the scheduled time.
  const deliveryPeriodMs = fix.recordedAt - (previousFix ?? lastRecordedFix).recordedAt;
  const toleranceMs = Math.min(deliveryPeriodMs / 2, scheduledGapMs * MAX_EARLY_FRACTION);
  return fix.recordedAt >= nextFixAt - Math.max(0, toleranceMs);
}

/** Counts from the scheduled time, so that the OS's delays do not accumulate. */
export function calculateNextFixAt(fix: Fix, { intervalSec, nextFixAt }: Schedule): number {
  const periodMs = getReportPeriodMs(intervalSec);
  const isOnSchedule =
    intervalSec !== 0 && nextFixAt !== null && fix.recordedAt - nextFixAt < periodMs / 2;
  return (isOnSchedule ? nextFixAt : fix.recordedAt) + periodMs;
}
