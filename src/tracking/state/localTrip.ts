import type { LocalTrip, StoredState } from "./storedState";
import type { ErrorCode } from "../../../domain/apiEnvelope";
import type { TripEdit } from "../../../domain/trip/planChange";
import type { Trip } from "../../../domain/trip/trip";
import type { Rejection } from "../trackerTypes";

export function isEndAcknowledged(trip: LocalTrip): boolean {
  return trip.base.status === "ended";
}

export function isEnded(trip: LocalTrip): boolean {
  return trip.pendingEndedAt !== null || isEndAcknowledged(trip);
}

export function removeRejections(
  trip: LocalTrip,
  shouldRemove: (rejection: Rejection) => boolean,
): LocalTrip {
  return { ...trip, rejections: trip.rejections.filter((rejection) => !shouldRemove(rejection)) };
}

export function countPendingReports({ queue }: LocalTrip): number {
  return queue.recordedCount - queue.sentCount;
}

/** False for an edit of the interval alone, which has no bearing on an alert. */
export function isPlanEdit(edit: TripEdit): boolean {
  return Object.keys(edit).some((field) => field !== "intervalSec");
}

export function mergePendingEdits(trip: LocalTrip): TripEdit {
  return trip.pendingEdits.reduce<TripEdit>((merged, { edit }) => ({ ...merged, ...edit }), {});
}

/** Returns the trip as the skipper sees it: `base` with the pending changes and the latest fix. */
export function buildTripView(trip: LocalTrip): Trip {
  const { base, pendingFlagAlpha, pendingEndedAt, latestFix } = trip;
  return {
    ...base,
    ...mergePendingEdits(trip),
    status: isEnded(trip) ? "ended" : base.status,
    endedAt: pendingEndedAt ?? base.endedAt,
    flagAlpha: pendingFlagAlpha?.flagAlpha ?? base.flagAlpha,
    latestFix: latestFix ?? base.latestFix,
  };
}

export function findActiveTrip(state: StoredState): LocalTrip | undefined {
  return state.trips.find((trip) => !isEnded(trip));
}

export function findTrip(state: StoredState, tripId: string): LocalTrip | undefined {
  return state.trips.find((trip) => trip.base.id === tripId);
}

export function updateTrips(
  state: StoredState,
  update: (trip: LocalTrip) => LocalTrip,
): StoredState {
  return { ...state, trips: state.trips.map(update) };
}

export function updateTrip(
  state: StoredState,
  tripId: string,
  update: (trip: LocalTrip) => LocalTrip,
): StoredState {
  return updateTrips(state, (trip) => (trip.base.id === tripId ? update(trip) : trip));
}

export function removeTrips(
  state: StoredState,
  shouldRemove: (trip: LocalTrip) => boolean,
): StoredState {
  return { ...state, trips: state.trips.filter((trip) => !shouldRemove(trip)) };
}

/** Lets every request that was refused with `code` be sent again, now that the cause is gone. */
export function clearRejectionsByCode(state: StoredState, code: ErrorCode): StoredState {
  return updateTrips(state, (trip) =>
    removeRejections(trip, (rejection) => rejection.code === code),
  );
}
