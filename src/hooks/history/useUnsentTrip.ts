import type { TrackedTrip } from "../../tracking/trackerTypes";
import { useTrackerState } from "../common/useTrackerState";

/** Returns the tracker's state of an ended trip while its end or its reports are unsent. */
export function useUnsentTrip(tripId: string): TrackedTrip | undefined {
  return useTrackerState(({ endedTrips }) => endedTrips.find(({ trip }) => trip.id === tripId));
}
