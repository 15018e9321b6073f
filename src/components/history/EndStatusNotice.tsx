import type { Trip } from "../../../domain/trip/trip";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useRecentTrips } from "../../hooks/history/useRecentTrips";
import { useUnsentTrip } from "../../hooks/history/useUnsentTrip";
import { Notice } from "../common/Notice";
import { MonitoringNotice } from "../trip/MonitoringNotice";

type Props = { trip: Trip };

function describeAcknowledgedEnd(trip: Trip, wasOverdue: boolean): string {
  if (trip.mode === "trackOnly") return "Tracking has stopped and your live link is closed.";
  return wasOverdue
    ? "Contacts who were alerted get a text that your trip has ended."
    : "Your overdue alert is off. Tracking has stopped and your live link is closed.";
}

/** Says whether the end of `trip` has reached the server. */
export function EndStatusNotice({ trip }: Props) {
  const unsentTrip = useUnsentTrip(trip.id);
  const isActiveOnServer = useTrackerState(({ remoteTrip }) => remoteTrip?.id === trip.id);
  const pastTrip = useRecentTrips().data?.trips.find((listed) => listed.trip.id === trip.id);

  if (unsentTrip) return <MonitoringNotice trackedTrip={unsentTrip} />;
  if (isActiveOnServer || trip.endedAt === null) {
    return (
      <Notice tone="warning" title="This trip is still active" message="End it again from Home." />
    );
  }
  return (
    <Notice
      tone="success"
      title="Trip ended"
      message={describeAcknowledgedEnd(trip, pastTrip?.wasOverdue ?? false)}
    />
  );
}
