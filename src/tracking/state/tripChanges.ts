import { removeRejections } from "./localTrip";
import type { LocalTrip } from "./storedState";
import { type TripEdit, tripEditSchema } from "../../../domain/trip/planChange";
import type { Trip } from "../../../domain/trip/trip";
import type { TripStart } from "../trackerTypes";

type TripIdentity = Pick<Trip, "id" | "startedAt" | "timeZone">;

/** Returns the local record of a trip that the server already has. */
export function adoptTrip(base: Trip): LocalTrip {
  return {
    base,
    isRegistered: true,
    checkedItemIds: [],
    unverifiedClockOffsetMs: null,
    pendingEdits: [],
    pendingFlagAlpha: null,
    pendingEndedAt: null,
    lastChangedAt: base.startedAt,
    rejections: [],
    lastResponseAt: null,
    lastUploadAt: null,
    queue: { recordedCount: 0, sentCount: 0, timeShiftMs: 0 },
    latestFix: null,
    nextFixAt: null,
    progress: {
      hasReachedWaypoint: false,
      closestToWaypoint: null,
      destination: null,
      arrival: "notDeparted",
    },
  };
}

function buildStartedTrip(start: TripStart, identity: TripIdentity): Trip {
  const commonFields = {
    ...identity,
    status: "active" as const,
    endedAt: null,
    intervalSec: start.intervalSec,
    flagAlpha: false,
    shareToken: null,
    latestFix: null,
    batteryPercent: null,
  };
  if (start.mode === "trackOnly") return { ...commonFields, mode: "trackOnly" };
  const { plan, vessel } = start;
  return {
    ...plan,
    ...commonFields,
    mode: "sailPlan",
    vessel,
    recipients: [],
    alertDeliveries: [],
  };
}

export function createLocalTrip(
  start: TripStart,
  identity: TripIdentity,
  unverifiedClockOffsetMs: number | null,
): LocalTrip {
  return {
    ...adoptTrip(buildStartedTrip(start, identity)),
    isRegistered: false,
    checkedItemIds: start.mode === "sailPlan" ? start.checkedItemIds : [],
    unverifiedClockOffsetMs,
  };
}

/** Strictly increasing even if the clock goes back, because the server keeps the latest change. */
function getNextChangedAt(trip: LocalTrip, now: number): number {
  return Math.max(now, trip.lastChangedAt + 1);
}

function selectFields(edit: TripEdit, shouldKeep: (field: keyof TripEdit) => boolean): TripEdit {
  const fields = tripEditSchema
    .keyof()
    .options.filter((field) => edit[field] !== undefined && shouldKeep(field));
  return Object.fromEntries(fields.map((field) => [field, edit[field]]));
}

export function addEdit(trip: LocalTrip, newEdit: TripEdit, now: number): LocalTrip {
  const changedAt = getNextChangedAt(trip, now);
  const pendingEdits = [
    // A replaced ETA must never be sent: if the signal ended after it, it could raise an alert.
    ...trip.pendingEdits.map((pending) => ({
      ...pending,
      edit: selectFields(pending.edit, (field) => newEdit[field] === undefined),
    })),
    { edit: selectFields(newEdit, () => true), changedAt },
  ].filter(({ edit }) => Object.keys(edit).length > 0);
  return removeRejections(
    { ...trip, pendingEdits, lastChangedAt: changedAt },
    ({ request }) => request === "edit" || request === "registration",
  );
}

export function addFlagAlpha(trip: LocalTrip, flagAlpha: boolean, now: number): LocalTrip {
  const changedAt = getNextChangedAt(trip, now);
  return removeRejections(
    { ...trip, pendingFlagAlpha: { flagAlpha, changedAt }, lastChangedAt: changedAt },
    ({ request }) => request === "flagAlpha",
  );
}

/**
 * Clears the rejections: none may hide that the End is pending, and the server accepts an ended
 * trip that it refused while active.
 */
export function addEnd(trip: LocalTrip, now: number): LocalTrip {
  const pendingEndedAt = Math.max(now, trip.base.startedAt, trip.latestFix?.recordedAt ?? now);
  return { ...trip, pendingEndedAt, rejections: [] };
}
