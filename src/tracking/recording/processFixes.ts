import {
  type ClockReading,
  correctFixTime,
  type Delivery,
  isInFuture,
  measureLiveSkewMs,
} from "./fixTime";
import { findRejectionReason, isUsablePosition } from "./fixValidation";
import { advanceProgress } from "./routeProgress";
import { calculateNextFixAt, isFixDue } from "./sampling";
import { type Fix, isApproximate } from "../../../domain/track/fix";
import { buildTripView } from "../state/localTrip";
import type { LocalTrip } from "../state/storedState";

type LocationEvent = ClockReading & {
  fixes: Fix[];
  previousDelivery: Delivery | null;
  /** For End and Flag Alpha: records a valid fix that is not due, and keeps the schedule. */
  isUnscheduled: boolean;
};

type Result = { trip: LocalTrip; recordedFixes: Fix[]; delivery: Delivery | null };

/** After the clock went back, the latest fix is in the future and must not block the next ones. */
function getLastRecordedFix({ latestFix }: LocalTrip, now: number): Fix | null {
  return latestFix && !isInFuture(latestFix, now) ? latestFix : null;
}

/** A fix whose own time fits the trip keeps that time, however late the OS delivers it. */
function getSkewMs(trip: LocalTrip, previous: Delivery | null, current: Delivery): number {
  const { fix, receivedAt } = current;
  const earliestAt = getLastRecordedFix(trip, receivedAt)?.recordedAt ?? trip.base.startedAt;
  const fitsTrip = fix.recordedAt > earliestAt && !isInFuture(fix, receivedAt);
  return fitsTrip || !previous ? 0 : measureLiveSkewMs(previous, current);
}

function processFix(
  trip: LocalTrip,
  fix: Fix,
  previousFix: Fix | null,
  { now, isUnscheduled }: LocationEvent,
): LocalTrip {
  const view = buildTripView(trip);
  const { startedAt, intervalSec } = view;
  const lastRecordedFix = getLastRecordedFix(trip, now);
  if (findRejectionReason(fix, { now, startedAt, lastRecordedFix, previousFix })) return trip;

  const nextFixAt = lastRecordedFix ? trip.nextFixAt : null;
  const schedule = { intervalSec, nextFixAt, lastRecordedFix, previousFix };
  const isDue = isFixDue(fix, schedule);
  const isOnRoute = view.mode === "sailPlan" && !isApproximate(fix);
  return {
    ...trip,
    latestFix: isDue || isUnscheduled ? fix : trip.latestFix,
    nextFixAt: isDue ? calculateNextFixAt(fix, schedule) : nextFixAt,
    // Every fix counts here, so that an arrival is noticed between two 30-minute reports.
    progress: isOnRoute ? advanceProgress(trip.progress, view, fix) : trip.progress,
  };
}

/** Dates, validates and samples the fixes of one location event. */
export function processFixes(initialTrip: LocalTrip, event: LocationEvent): Result {
  const { previousDelivery, now } = event;
  const datedFixes = event.fixes
    .map((fix) => correctFixTime(fix, event))
    .filter(isUsablePosition)
    .sort((a, b) => a.recordedAt - b.recordedAt);
  const newestFix = datedFixes.at(-1);
  if (!newestFix) return { trip: initialTrip, recordedFixes: [], delivery: previousDelivery };

  const delivery = { fix: newestFix, receivedAt: now };
  const skewMs = getSkewMs(initialTrip, previousDelivery, delivery);
  const removeSkew = (fix: Fix) => ({ ...fix, recordedAt: fix.recordedAt + skewMs });

  const recordedFixes: Fix[] = [];
  let trip = initialTrip;
  let previousFix = previousDelivery && removeSkew(previousDelivery.fix);
  for (const fix of datedFixes.map(removeSkew)) {
    trip = processFix(trip, fix, previousFix, event);
    if (trip.latestFix === fix) recordedFixes.push(fix);
    previousFix = fix;
  }
  return { trip, recordedFixes, delivery };
}
