import { applyServerTrip, removeSentChanges } from "./applyResponse";
import type { SyncRequest } from "./nextRequest";
import {
  clearRejectionsByCode,
  removeRejections,
  removeTrips,
  updateTrip,
} from "../state/localTrip";
import type { LocalTrip, StoredState } from "../state/storedState";
import type { Rejection } from "../trackerTypes";

type RefusedRequest = Exclude<SyncRequest, { kind: "remoteCheck" }>;

function getRejectedRequest({ kind }: RefusedRequest): Rejection["request"] {
  if (kind === "clockCheck") return "registration";
  return kind === "refresh" ? "reports" : kind;
}

function addRejection(trip: LocalTrip, rejection: Rejection): LocalTrip {
  const { rejections } = removeRejections(trip, ({ request }) => request === rejection.request);
  return { ...trip, rejections: [...rejections, rejection] };
}

/** A refused edit or flag is undone, so that the screens show what the server has. */
function revertChange(trip: LocalTrip, request: RefusedRequest): LocalTrip {
  if (request.kind !== "edit" && request.kind !== "flagAlpha") return trip;
  const revertedTrip = removeSentChanges(trip, (changedAt) => changedAt === request.changedAt);
  // The change that this one replaced may have been applied with its response lost.
  return { ...revertedTrip, lastResponseAt: null };
}

/** The server has lost the trip, so nobody is monitoring it until it is registered again. */
function revertRegistration(trip: LocalTrip): LocalTrip {
  return {
    ...addRejection(trip, { request: "registration", code: "tripNotFound" }),
    base: { ...trip.base, status: "active", shareToken: null, latestFix: null },
    isRegistered: false,
    pendingEndedAt: trip.pendingEndedAt ?? trip.base.endedAt,
    queue: { ...trip.queue, sentCount: 0 },
  };
}

function rejectRequest(trip: LocalTrip, request: RefusedRequest, code: string): LocalTrip {
  if (code === "tripNotFound" && trip.isRegistered) return revertRegistration(trip);
  const rejectedTrip = addRejection(trip, { request: getRejectedRequest(request), code });
  // A 401 says nothing about the change itself, which is sent again after the next sign-in.
  return code === "unauthenticated" ? rejectedTrip : revertChange(rejectedTrip, request);
}

/** Applies the server's refusal of `request` with the error `code`. */
export function applyRefusal(
  state: StoredState,
  request: SyncRequest,
  code: string,
  now: number,
): StoredState {
  if (request.kind === "remoteCheck") return { ...state, isRemoteCheckDue: false };

  const { base } = request.trip;
  if (code === "tripDeleted") {
    const remainingState = removeTrips(state, (trip) => trip.base.id === base.id);
    return clearRejectionsByCode(remainingState, "tripAlreadyActive");
  }
  if (code === "tripEnded" && base.status !== "ended")
    return applyServerTrip(
      state,
      { ...base, status: "ended", endedAt: now, shareToken: null },
      now,
    );

  return updateTrip(
    { ...state, isRemoteCheckDue: state.isRemoteCheckDue || code === "tripAlreadyActive" },
    base.id,
    (trip) => rejectRequest({ ...trip, lastResponseAt: now }, request, code),
  );
}
