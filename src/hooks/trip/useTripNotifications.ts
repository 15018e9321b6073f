import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useEndTrip } from "./useEndTrip";
import { ETA_EXTENSIONS, usePlanEdits } from "./usePlanEdits";
import type { NotificationResponse } from "../../services/notificationTypes";
import { useServices } from "../../store/ServicesContext";
import { useTrackerState } from "../common/useTrackerState";

/** Opens Active Trip for a notification of the active trip, and performs the pressed action. */
export function useTripNotifications(): void {
  const { notifications, tracker } = useServices();
  const navigation = useNavigation();
  const hasActiveTrip = useTrackerState((state) => state.activeTrip !== null);
  const { extendEta } = usePlanEdits();
  const confirmEnd = useEndTrip();

  const handleResponse = useEffectEvent(async ({ action, tripId }: NotificationResponse) => {
    const trip = tracker.store.getState().activeTrip?.trip;
    if (trip?.id !== tripId) return;

    navigation.navigate("ActiveTrip", undefined, { pop: true });
    if (action === "endTrip") await confirmEnd(trip);
    else if (action !== "open" && trip.mode === "sailPlan")
      await extendEta(trip, ETA_EXTENSIONS[action].extensionMs);
  });

  // The response that launched the app is reported once, on subscribing. With an active trip, the
  // tracker has loaded and the navigator has mounted, so that response can be acted on.
  useEffect(() => {
    if (hasActiveTrip) return notifications.onResponse((response) => handleResponse(response));
  }, [hasActiveTrip, notifications]);
}
