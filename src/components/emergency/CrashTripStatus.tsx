import { useNow } from "../../hooks/common/useNow";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { Notice } from "../common/Notice";
import { describeMonitoringStatus } from "../trip/describeMonitoringStatus";

export function CrashTripStatus() {
  const { activeTrip, endedTrips } = useTrackerState((state) => state);
  const now = useNow();

  return (activeTrip ? [activeTrip, ...endedTrips] : endedTrips).map((trackedTrip) => {
    const { contactText, ...description } = describeMonitoringStatus(trackedTrip, now);
    return <Notice key={trackedTrip.trip.id} {...description} />;
  });
}
