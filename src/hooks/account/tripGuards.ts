import type { Trip } from "../../../domain/trip/trip";
import type { TrackerState } from "../../tracking/trackerTypes";

export type TripBlocker = { title: string; message: string };

const ACTIVE_TRIP: TripBlocker = {
  title: "End your trip first",
  message: "You have a trip under way, and this phone is recording it.",
};

const REMOTE_TRIP: TripBlocker = {
  title: "End your trip first",
  message:
    "Your account has a trip under way that this phone isn’t recording. You can end it from Home.",
};

const UNSENT_END: TripBlocker = {
  title: "The end of your trip hasn’t been sent",
  message:
    "Shoreward doesn’t know yet that you’re back. Find a signal and keep the app open until it has gone.",
};

function listUnsentEnds({ endedTrips }: TrackerState): Trip[] {
  return endedTrips.filter(({ isEndAcknowledged }) => !isEndAcknowledged).map(({ trip }) => trip);
}

/** Returns the trips that count as active for a deletion, whether or not the server knows them. */
export function listUnfinishedTrips(state: TrackerState): Trip[] {
  return [state.activeTrip?.trip ?? null, state.remoteTrip, ...listUnsentEnds(state)].filter(
    (trip) => trip !== null,
  );
}

/** Returns the reason, if any, why a trip prevents signing out and deleting the account. */
export function getTripBlocker(state: TrackerState): TripBlocker | null {
  if (state.activeTrip) return ACTIVE_TRIP;
  if (state.remoteTrip) return REMOTE_TRIP;
  return listUnsentEnds(state).length > 0 ? UNSENT_END : null;
}
