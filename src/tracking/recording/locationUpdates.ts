import { Mutex } from "async-mutex";

import type { IntervalSec } from "../../../domain/trip/interval";
import { SECOND_MS } from "../../../domain/units";
import { buildTripView, findActiveTrip } from "../state/localTrip";
import type { StoredState } from "../state/storedState";
import { CHANGE_RETRY_PERIOD_MS } from "../sync/backoff";
import { hasUrgentChange } from "../sync/nextRequest";
import type { TrackerDependencies } from "../trackerDependencies";

export type LocationUpdates = ReturnType<typeof createLocationUpdates>;

/**
 * Each period divides its interval several times, so a missed event only delays a report, and is
 * under the 5 minutes between the last two reminders, which the location task also checks.
 */
const UPDATE_PERIODS_SEC: Record<IntervalSec, number> = { 0: 3, 300: 60, 600: 100, 1800: 150 };

/** Returns how often the location task must run, or null if it can stop. */
export function selectUpdatePeriodMs(state: StoredState): number | null {
  const activeTrip = findActiveTrip(state);
  const periodMs = Math.min(
    activeTrip ? UPDATE_PERIODS_SEC[buildTripView(activeTrip).intervalSec] * SECOND_MS : Infinity,
    // In the background, only a location event can start a retry.
    hasUrgentChange(state) ? CHANGE_RETRY_PERIOD_MS : Infinity,
  );
  return periodMs === Infinity ? null : periodMs;
}

/** Starts, changes and stops the location task. Its methods never reject. */
export function createLocationUpdates({ location, platform, crashReports }: TrackerDependencies) {
  const mutex = new Mutex();
  /** Undefined while the task's state is unknown. */
  let appliedPeriodMs: number | null | undefined;

  async function applyPeriod(periodMs: number | null): Promise<void> {
    if (periodMs === appliedPeriodMs) return;
    if (periodMs === null) {
      await location.stopUpdates();
    } else {
      // Android refuses new options in the background; the task keeps its current ones.
      if (platform.os === "android" && !platform.isInForeground()) return;
      await location.startUpdates({ periodMs });
    }
    appliedPeriodMs = periodMs;
  }

  return {
    setPeriod: (periodMs: number | null) =>
      mutex.runExclusive(() => applyPeriod(periodMs)).catch(crashReports.captureError),

    /** Makes the next `setPeriod` restart the task, which can stall while it stays registered. */
    invalidatePeriod: () =>
      mutex.runExclusive(() => {
        appliedPeriodMs = undefined;
      }),
  };
}
