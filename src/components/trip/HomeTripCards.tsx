import { ActiveTripCard } from "./ActiveTripCard";
import { MonitoringNotice } from "./MonitoringNotice";
import { RemoteTripNotice } from "./RemoteTripNotice";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useServices } from "../../store/ServicesContext";
import { Notice } from "../common/Notice";

/** Every trip that can still alert someone or has something to send. */
export function HomeTripCards() {
  const { tracker } = useServices();
  const { loadStatus, activeTrip, endedTrips, remoteTrip } = useTrackerState((state) => state);

  return (
    <>
      {loadStatus === "failed" && (
        <Notice
          tone="warning"
          title="Couldn’t read your trips from this phone"
          message="If a trip is under way, it isn’t being tracked, and its overdue alert still stands."
          actions={[{ label: "Try again", onPress: tracker.syncNow }]}
        />
      )}
      {activeTrip && <ActiveTripCard trackedTrip={activeTrip} />}
      {/* A rejected trip's own notice offers to resume or end the trip that blocks it. */}
      {remoteTrip && activeTrip?.status.kind !== "rejected" && (
        <RemoteTripNotice trip={remoteTrip} />
      )}
      {endedTrips.map((trackedTrip) => (
        <MonitoringNotice key={trackedTrip.trip.id} trackedTrip={trackedTrip} />
      ))}
    </>
  );
}
