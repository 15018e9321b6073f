import { useState } from "react";

import { useGuardedAction } from "./useGuardedAction";
import type { Trip } from "../../../domain/trip/trip";
import { useServices } from "../../store/ServicesContext";

function describeEndEffect(trip: Trip): string {
  if (trip.mode === "trackOnly") return "Tracking stops and your live link closes.";
  return trip.status === "overdue"
    ? "End it only if everyone is safe. Contacts who were alerted get a text that your trip has ended."
    : "End it only if everyone is safe. Tracking stops, and your overdue alert is cancelled once the end is sent.";
}

/** `confirmEnd` resolves to true once the end is saved. `isRemote` ends the server's other trip. */
export function useEndTrip({ isRemote = false } = {}) {
  const { dialogs, tracker } = useServices();
  const runAction = useGuardedAction();
  const [isEnding, setIsEnding] = useState(false);

  async function confirmEnd(trip: Trip): Promise<boolean> {
    const isConfirmed = await dialogs.askConfirmation({
      title: isRemote ? "End that trip?" : "End this trip?",
      message: describeEndEffect(trip),
      confirmLabel: "End trip",
      cancelLabel: "Keep going",
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    setIsEnding(true);
    const hasEnded = await runAction(
      "The trip has not ended",
      isRemote ? tracker.endRemoteTrip : tracker.endTrip,
    );
    setIsEnding(false);
    return hasEnded;
  }

  return { confirmEnd, isEnding };
}
