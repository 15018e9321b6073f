import { formatCount } from "../../../domain/format/words";
import type { Trip } from "../../../domain/trip/trip";
import type { TrackerState } from "../../tracking/trackerTypes";

export type TripBlocker = { title: string; message: string };

const ACTIVE_TRIP: TripBlocker = {
  title: "End your trip first",
  message: "You can’t sign out or delete your account while a trip is under way.",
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

/** Returns the confirmation text, which warns of any trip data that signing out would lose. */
export function describeSignOut({ loadStatus, endedTrips }: TrackerState): string {
  if (loadStatus !== "loaded") {
    return "The trips on this phone couldn’t be read. If one is under way, signing out won’t end it and your contacts may be alerted.";
  }
  const reportCount = endedTrips.reduce((sum, trip) => sum + trip.pendingReportCount, 0);
  return reportCount > 0
    ? `This phone has ${formatCount(reportCount, "position report")} still to send. Sign out now and that part of your track is lost.`
    : "Your details are removed from this phone. They stay in your account.";
}
