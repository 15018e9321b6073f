import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { getHealth } from "../../../api/alerts/getHealth";
import type { Trip } from "../../../domain/trip/trip";
import { MINUTE_MS } from "../../../domain/units";
import { type DeviceWarning, listDeviceWarnings } from "../../components/trip/deviceWarnings";
import { useServices } from "../../store/ServicesContext";
import { useNow } from "../common/useNow";
import { useTrackerState } from "../common/useTrackerState";

const HEALTH_POLL_PERIOD_MS = 5 * MINUTE_MS;

export function useDeviceWarnings(trip: Trip): DeviceWarning[] {
  const { clock, functionsUrl, network, notifications } = useServices();
  const { data: health } = useQuery({
    queryKey: ["health"],
    queryFn: () => getHealth(functionsUrl, network.httpAdapter),
    enabled: trip.mode === "sailPlan",
    refetchInterval: HEALTH_POLL_PERIOD_MS,
  });
  const { data: hasNotificationPermission = true } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.hasPermission(),
    // A stale query is refetched on foregrounding, which is how the user returns from Settings.
    staleTime: 0,
  });

  return listDeviceWarnings({
    trip,
    locationAccess: useTrackerState((state) => state.locationAccess),
    batteryPercent: useTrackerState((state) => state.batteryPercent),
    hasStorageError: useTrackerState((state) => state.hasStorageError),
    clockOffsetMs: useStore(clock.store, (state) => state.clockOffsetMs),
    hasNotificationPermission,
    areAlertsDelayed: health === "delayed",
    now: useNow(),
  });
}
