import {
  buildTripView,
  countPendingReports,
  findActiveTrip,
  isEndAcknowledged,
  isEnded,
} from "./localTrip";
import { getMonitoringStatus, getScheduledAlert } from "./monitoringStatus";
import type { LocalTrip, StoredState } from "./storedState";
import { calculateDistanceToGoNm, getArrival } from "../recording/routeProgress";
import type { TrackedTrip, TrackerState } from "../trackerTypes";

function buildTrackedTrip(localTrip: LocalTrip, now: number): TrackedTrip {
  const trip = buildTripView(localTrip);
  const route = trip.mode === "sailPlan" ? trip : null;
  const { base, progress, pendingFlagAlpha } = localTrip;
  return {
    trip,
    status: getMonitoringStatus(localTrip, now),
    pendingReportCount: countPendingReports(localTrip),
    lastReportAt: base.latestFix?.recordedAt ?? null,
    isFlagAlphaPending: pendingFlagAlpha !== null,
    isEndAcknowledged: isEndAcknowledged(localTrip),
    hasArrived: route !== null && getArrival(progress, route) === "arrived",
    distanceToGoNm:
      route && trip.latestFix && calculateDistanceToGoNm(progress, route, trip.latestFix),
  };
}

/** Returns the part of the screens' state that follows from `state` and the time. */
export function buildTrackerState(state: StoredState, now: number): Partial<TrackerState> {
  const activeTrip = findActiveTrip(state);
  return {
    activeTrip: activeTrip ? buildTrackedTrip(activeTrip, now) : null,
    endedTrips: state.trips.filter(isEnded).map((trip) => buildTrackedTrip(trip, now)),
    remoteTrip: state.remoteTrip,
    nextAttemptAt: state.backoff?.nextAttemptAt ?? null,
  };
}

/** Returns the instant at which time alone makes the active trip overdue, or Infinity. */
export function getNextStatusChangeAt(state: StoredState, now: number): number {
  const activeTrip = findActiveTrip(state);
  const alert = activeTrip && getScheduledAlert(activeTrip);
  return alert && now <= alert.alertAt ? alert.alertAt + 1 : Infinity;
}
