import {
  findActiveTrip,
  isEndAcknowledged,
  isEnded,
  removeTrips,
  updateTrip,
  updateTrips,
} from "./localTrip";
import type { LocalTrip, StoredState } from "./storedState";
import { addEnd, adoptTrip } from "./tripChanges";
import { RefusalError } from "../../../api/errors";

export function addTrip(state: StoredState, trip: LocalTrip): StoredState {
  if (findActiveTrip(state))
    throw new RefusalError({ code: "tripAlreadyActive", message: "A local trip is active" });
  return { ...state, trips: [...state.trips, trip] };
}

export function requireActiveTrip(state: StoredState): LocalTrip {
  const trip = findActiveTrip(state);
  if (!trip) throw new RefusalError({ code: "tripEnded", message: "No local trip is active" });
  return trip;
}

export function updateActiveTrip(
  state: StoredState,
  update: (trip: LocalTrip) => LocalTrip,
): StoredState {
  return updateTrip(state, requireActiveTrip(state).base.id, update);
}

function adoptRemoteTrip({ remoteTrip }: StoredState): LocalTrip {
  if (!remoteTrip) throw new RefusalError({ code: "tripEnded", message: "remoteTrip is null" });
  return adoptTrip(remoteTrip);
}

/** Ends the local trip that the remote one blocks, which keeps its track, and tracks the remote one. */
export function resumeRemoteTrip(state: StoredState, now: number): StoredState {
  const endedState = updateTrips(state, (trip) => (isEnded(trip) ? trip : addEnd(trip, now)));
  return addTrip({ ...endedState, remoteTrip: null }, adoptRemoteTrip(state));
}

/** Queues the End first, so that it is sent before the registration that the remote trip blocks. */
export function endRemoteTrip(state: StoredState, now: number): StoredState {
  const trips = [addEnd(adoptRemoteTrip(state), now), ...state.trips];
  return { ...state, trips, remoteTrip: null };
}

/** False while the trip's End only awaits a signal, because it may have to stop an alert. */
function canDiscard(trip: LocalTrip): boolean {
  return isEndAcknowledged(trip) || (isEnded(trip) && trip.rejections.length > 0);
}

export function discardTrip(state: StoredState, tripId: string): StoredState {
  return removeTrips(state, (trip) => trip.base.id === tripId && canDiscard(trip));
}
