import { useEffect } from "react";

import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useLocationRemedies } from "../../hooks/trip/useLocationRemedies";
import { useServices } from "../../store/ServicesContext";
import { Notice } from "../common/Notice";

export function PositionUnavailable() {
  const { crashReports, tracker } = useServices();
  const access = useTrackerState((state) => state.locationAccess);
  const { openSettings, requestLocation } = useLocationRemedies();
  const isBlocked = access?.isEnabled === false || access?.permission === "denied";
  const canAsk = access?.permission === "undetermined";

  useEffect(() => {
    tracker.refreshLocationAccess().catch(crashReports.captureError);
  }, [crashReports, tracker]);

  return (
    <Notice
      tone="warning"
      icon="locate"
      title="Position unavailable"
      message="Read it from your plotter, or give your distance and bearing from a landmark."
      actions={isBlocked || canAsk ? [isBlocked ? openSettings : requestLocation] : []}
    />
  );
}
