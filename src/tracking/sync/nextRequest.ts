import { calculateDueAt } from "./backoff";
import { MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { countPendingReports, findActiveTrip, isEnded, isPlanEdit } from "../state/localTrip";
import { getScheduledAlert } from "../state/monitoringStatus";
import type { LocalTrip, StoredState } from "../state/storedState";
import type { Rejection } from "../trackerTypes";

/** `trip` is the state that the request is built from; the stored trip can change while it is sent. */
export type TripRequest = { trip: LocalTrip } & (
  | { kind: "registration" }
  | { kind: "end"; endedAt: number }
  | ({ kind: "edit" } & LocalTrip["pendingEdits"][number])
  | ({ kind: "flagAlpha" } & NonNullable<LocalTrip["pendingFlagAlpha"]>)
  | { kind: "reports"; endIndex: number; sentAt: number }
  | { kind: "refresh" }
);

export type SyncRequest =
  | TripRequest
  /** Reads the server's time, before a registration whose times may come from a wrong clock. */
  | { kind: "clockCheck"; trip: LocalTrip }
  | { kind: "remoteCheck" };

type ScheduledRequest = { request: SyncRequest; dueAt: number };

/** Under 1 KB, so that the newest position arrives quickly, yet more than one upload period holds. */
const FIRST_BATCH_SIZE = 20;
/** About 11 KB: 2 s at 50 kbit/s, and within the request timeout down to 8 kbit/s. */
const BATCH_SIZE = 250;
const UPLOAD_PERIOD_MS = 15 * SECOND_MS;
const ALERT_REFRESH_PERIOD_MS = 30 * SECOND_MS;
/** Longer than every interval, so that it applies only when there are no reports to send. */
const IDLE_REFRESH_PERIOD_MS = 35 * MINUTE_MS;

function isRejected(trip: LocalTrip, request: Rejection["request"]): boolean {
  return trip.rejections.some((rejection) => rejection.request === request);
}

/** Any other refusal of an edit or flag removes that change, and must not block the next one. */
function isAwaitingSignIn(trip: LocalTrip, request: Rejection["request"]): boolean {
  return trip.rejections.some(
    (rejection) => rejection.request === request && rejection.code === "unauthenticated",
  );
}

function selectChange(trip: LocalTrip): SyncRequest | null {
  const { pendingEndedAt, pendingEdits, pendingFlagAlpha } = trip;
  if (!trip.isRegistered && !isRejected(trip, "registration"))
    return { kind: trip.unverifiedClockOffsetMs === null ? "registration" : "clockCheck", trip };
  // End follows even a rejected registration, because an earlier attempt may have been applied.
  if (pendingEndedAt !== null && !isRejected(trip, "end"))
    return { kind: "end", trip, endedAt: pendingEndedAt };
  if (!trip.isRegistered) return null;

  const pendingEdit = pendingEdits.find(({ edit }) => edit.etaAt !== undefined) ?? pendingEdits[0];
  if (pendingEdit && !isAwaitingSignIn(trip, "edit")) return { kind: "edit", trip, ...pendingEdit };
  if (pendingFlagAlpha && !isAwaitingSignIn(trip, "flagAlpha"))
    return { kind: "flagAlpha", trip, ...pendingFlagAlpha };
  return null;
}

/** An interval change is not urgent: retrying it often would spend the battery that it is to save. */
export function hasUrgentChange(state: StoredState): boolean {
  return state.trips.some((trip) => {
    const pendingEdits = trip.pendingEdits.filter(({ edit }) => isPlanEdit(edit));
    return selectChange({ ...trip, pendingEdits }) !== null;
  });
}

function scheduleUpload(trip: LocalTrip, now: number, batchSize: number): ScheduledRequest | null {
  if (!trip.isRegistered || countPendingReports(trip) === 0 || isRejected(trip, "reports"))
    return null;
  const endIndex = Math.min(trip.queue.sentCount + batchSize, trip.queue.recordedCount);
  return {
    request: { kind: "reports", trip, endIndex, sentAt: now },
    dueAt: isEnded(trip) ? now : calculateDueAt(trip.lastUploadAt, UPLOAD_PERIOD_MS, now),
  };
}

function getRefreshDelayMs(trip: LocalTrip, now: number): number {
  const { base, lastResponseAt } = trip;
  const alert = getScheduledAlert(trip);
  if (!alert || base.mode !== "sailPlan") return IDLE_REFRESH_PERIOD_MS;
  if (base.status === "overdue") {
    const isSending = base.alertDeliveries.some(({ status }) => status === "pending");
    return isSending ? ALERT_REFRESH_PERIOD_MS : IDLE_REFRESH_PERIOD_MS;
  }
  const untilAlertMs = Math.max(0, alert.alertAt - (lastResponseAt ?? now));
  return Math.min(untilAlertMs + ALERT_REFRESH_PERIOD_MS, IDLE_REFRESH_PERIOD_MS);
}

function scheduleRead(state: StoredState, now: number): ScheduledRequest | null {
  const trip = findActiveTrip(state);
  if (!trip?.isRegistered)
    return state.isRemoteCheckDue ? { request: { kind: "remoteCheck" }, dueAt: now } : null;
  const dueAt = calculateDueAt(trip.lastResponseAt, getRefreshDelayMs(trip, now), now);
  return { request: { kind: "refresh", trip }, dueAt };
}

/** Returns the requests in order of priority. */
function listRequests(state: StoredState, now: number, batchSize: number): ScheduledRequest[] {
  const changes = state.trips
    .map(selectChange)
    .map((request) => request && { request, dueAt: now });
  // The newest trip goes first here, because its position is the one that a search would need.
  const uploads = state.trips.map((trip) => scheduleUpload(trip, now, batchSize)).reverse();
  return [...changes, ...uploads, scheduleRead(state, now)].filter((entry) => entry !== null);
}

/** `hasUploaded` is true once an upload has succeeded in the current run of requests. */
export function selectNextRequest(
  state: StoredState,
  now: number,
  hasUploaded: boolean,
): SyncRequest | null {
  const requests = listRequests(state, now, hasUploaded ? BATCH_SIZE : FIRST_BATCH_SIZE);
  return requests.find(({ dueAt }) => dueAt <= now)?.request ?? null;
}

/** Returns when the next request is due, or Infinity if there is none. */
export function getNextRequestAt(state: StoredState, now: number): number {
  return Math.min(...listRequests(state, now, FIRST_BATCH_SIZE).map(({ dueAt }) => dueAt));
}
