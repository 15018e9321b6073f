import { calculateDueAt } from "./backoff";
import type { TripRequest } from "./nextRequest";
import type { Trip } from "../../../domain/trip/trip";
import { SECOND_MS } from "../../../domain/units";
import {
  clearRejectionsByCode,
  countPendingReports,
  findActiveTrip,
  findTrip,
  isEndAcknowledged,
  removeRejections,
  removeTrips,
  updateTrip,
} from "../state/localTrip";
import type { LocalTrip, StoredState } from "../state/storedState";

/** Prevents a request loop if `registerTrip` sees an active trip and `getActiveTrip` does not. */
const REGISTRATION_RETRY_DELAY_MS = 5 * SECOND_MS;

/** A change made while the request was in flight has a later `changedAt`, and stays pending. */
export function removeSentChanges(
  trip: LocalTrip,
  wasSent: (changedAt: number) => boolean,
): LocalTrip {
  const { pendingEdits, pendingFlagAlpha } = trip;
  return {
    ...trip,
    pendingEdits: pendingEdits.filter(({ changedAt }) => !wasSent(changedAt)),
    pendingFlagAlpha:
      pendingFlagAlpha && wasSent(pendingFlagAlpha.changedAt) ? null : pendingFlagAlpha,
  };
}

function acknowledgeRequest(trip: LocalTrip, request: TripRequest): LocalTrip {
  switch (request.kind) {
    case "registration":
      return removeSentChanges(trip, (changedAt) => changedAt <= request.trip.lastChangedAt);
    case "edit":
    case "flagAlpha":
      return removeSentChanges(trip, (changedAt) => changedAt === request.changedAt);
    case "reports": {
      const isBacklogDrained = request.endIndex === request.trip.queue.recordedCount;
      return {
        ...trip,
        queue: { ...trip.queue, sentCount: request.endIndex },
        lastUploadAt: isBacklogDrained ? request.sentAt : null,
      };
    }
    case "end":
    case "refresh":
      return trip;
  }
}

/** Once the server's trip has ended, from this phone or elsewhere, only its reports matter. */
function removeObsoleteChanges(trip: LocalTrip): LocalTrip {
  return removeRejections(
    { ...trip, pendingEdits: [], pendingFlagAlpha: null, pendingEndedAt: null },
    ({ request }) => request !== "reports",
  );
}

/** Makes `serverTrip` the acknowledged copy, and removes the trip if nothing is left to send. */
export function applyServerTrip(state: StoredState, serverTrip: Trip, now: number): StoredState {
  const acknowledgedState = updateTrip(state, serverTrip.id, (trip) => ({
    ...trip,
    base: serverTrip,
    isRegistered: true,
    lastResponseAt: now,
  }));
  // An account has one active trip, so there is no other while this one is active.
  if (serverTrip.status !== "ended")
    return { ...acknowledgedState, remoteTrip: null, isRemoteCheckDue: false };

  const endedState = removeTrips(
    updateTrip(acknowledgedState, serverTrip.id, removeObsoleteChanges),
    (trip) => isEndAcknowledged(trip) && countPendingReports(trip) === 0,
  );
  const hasJustEnded = findTrip(state, serverTrip.id)?.base.status !== "ended";
  return hasJustEnded ? clearRejectionsByCode(endedState, "tripAlreadyActive") : endedState;
}

export function applyTripResponse(
  state: StoredState,
  request: TripRequest,
  serverTrip: Trip,
  now: number,
): StoredState {
  const acknowledgedState = updateTrip(state, request.trip.base.id, (trip) =>
    acknowledgeRequest(trip, request),
  );
  return applyServerTrip(acknowledgedState, serverTrip, now);
}

/** Applies the response of `getActiveTrip`. */
export function applyRemoteCheck(
  state: StoredState,
  activeTrip: Trip | null,
  now: number,
): StoredState {
  const remoteTrip = activeTrip && !findTrip(state, activeTrip.id) ? activeTrip : null;
  const checkedState = { ...state, remoteTrip, isRemoteCheckDue: false };
  const refusedAt = findActiveTrip(state)?.lastResponseAt ?? null;
  const isRetryDue = calculateDueAt(refusedAt, REGISTRATION_RETRY_DELAY_MS, now) <= now;
  return activeTrip === null && isRetryDue
    ? clearRejectionsByCode(checkedState, "tripAlreadyActive")
    : checkedState;
}
