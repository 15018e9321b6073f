import { updateTrips } from "./localTrip";
import type { LocalTrip, StoredState } from "./storedState";
import type { Trip } from "../../../domain/trip/trip";
import { MINUTE_MS } from "../../../domain/units";

const TOLERANCE_MS = MINUTE_MS;

function shiftBase(base: Trip, shiftMs: number): Trip {
  const startedAt = base.startedAt + shiftMs;
  if (base.mode === "trackOnly") return { ...base, startedAt };
  return {
    ...base,
    startedAt,
    departureAt: base.departureAt + shiftMs,
    etaAt: base.etaAt + shiftMs,
  };
}

function shiftTrip(trip: LocalTrip, shiftMs: number): LocalTrip {
  const { pendingFlagAlpha, pendingEndedAt, queue, latestFix, nextFixAt } = trip;
  return {
    ...trip,
    base: shiftBase(trip.base, shiftMs),
    pendingEdits: trip.pendingEdits.map(({ edit, changedAt }) => ({
      edit: edit.etaAt === undefined ? edit : { ...edit, etaAt: edit.etaAt + shiftMs },
      changedAt: changedAt + shiftMs,
    })),
    pendingFlagAlpha: pendingFlagAlpha && {
      ...pendingFlagAlpha,
      changedAt: pendingFlagAlpha.changedAt + shiftMs,
    },
    pendingEndedAt: pendingEndedAt === null ? null : pendingEndedAt + shiftMs,
    lastChangedAt: trip.lastChangedAt + shiftMs,
    queue: { ...queue, timeShiftMs: queue.timeShiftMs + shiftMs },
    latestFix: latestFix && { ...latestFix, recordedAt: latestFix.recordedAt + shiftMs },
    nextFixAt: nextFixAt === null ? null : nextFixAt + shiftMs,
  };
}

function correctTripClock(trip: LocalTrip, clockOffsetMs: number, now: number): LocalTrip {
  if (trip.unverifiedClockOffsetMs === null) return trip;
  const shiftMs = clockOffsetMs - trip.unverifiedClockOffsetMs;
  // If the phone's clock is right now, or the shifted start would be in the future, the clock
  // changed after Start, and the earlier offset dated the trip correctly.
  const wasClockWrongAtStart =
    Math.abs(clockOffsetMs) > TOLERANCE_MS && trip.base.startedAt + shiftMs <= now + TOLERANCE_MS;
  const correctedTrip = wasClockWrongAtStart ? shiftTrip(trip, shiftMs) : trip;
  return { ...correctedTrip, unverifiedClockOffsetMs: null };
}

/**
 * Moves each trip that was started on a wrong clock to the server's time, keeping its durations.
 * Without this, a one-hour plan from a phone that is 2 h slow would be overdue on registration.
 */
export function correctTripClocks(
  state: StoredState,
  clockOffsetMs: number,
  now: number,
): StoredState {
  return updateTrips(state, (trip) => correctTripClock(trip, clockOffsetMs, now));
}
