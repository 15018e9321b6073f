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

function getLatestEventAt({ lastChangedAt, latestFix, pendingEndedAt }: LocalTrip): number {
  return Math.max(lastChangedAt, latestFix?.recordedAt ?? 0, pendingEndedAt ?? 0);
}

/**
 * The offset changed either before Start, which misdated the trip by `offsetChangeMs`, or after it,
 * which did not. Returns both shifts, the more probable one first.
 */
function listCandidateShifts(offsetChangeMs: number, clockOffsetMs: number): number[] {
  const isPhoneClockWrong = Math.abs(clockOffsetMs) > TOLERANCE_MS;
  // After the phone's clock was corrected, the later start is right for any trip younger than the error.
  return isPhoneClockWrong || offsetChangeMs > 0 ? [offsetChangeMs, 0] : [0, offsetChangeMs];
}

function correctTripClock(trip: LocalTrip, clockOffsetMs: number, now: number): LocalTrip {
  if (trip.unverifiedClockOffsetMs === null) return trip;
  const offsetChangeMs = clockOffsetMs - trip.unverifiedClockOffsetMs;
  const measuredShiftMs = listCandidateShifts(offsetChangeMs, clockOffsetMs).find(
    (shiftMs) => trip.base.startedAt + shiftMs <= now + TOLERANCE_MS,
  );
  // Both starts are in the future if a fast clock was corrected before its offset was measured.
  const shiftMs = measuredShiftMs ?? now - getLatestEventAt(trip);
  return { ...shiftTrip(trip, shiftMs), unverifiedClockOffsetMs: null };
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
