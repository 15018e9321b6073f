import { useGuardedAction } from "./useGuardedAction";
import type { Trip } from "../../../domain/trip/trip";
import { useServices } from "../../store/ServicesContext";

function describeEndEffect(trip: Trip): string {
  if (trip.mode === "trackOnly") return "Tracking stops and your live link closes.";
  return trip.status === "overdue"
    ? "End it only if everyone is safe. Contacts who were alerted get a text that your trip has ended."
    : "End it only if everyone is safe. Tracking stops, and your overdue alert is cancelled once the end is sent.";
}

/** Returns a function that asks first and resolves to true once the end is saved. */
export function useEndTrip({ isRemote = false } = {}) {
  const { dialogs, tracker } = useServices();
  const runAction = useGuardedAction();

  async function confirmEnd(trip: Trip): Promise<boolean> {
    const isConfirmed = await dialogs.askConfirmation({
      title: isRemote ? "End that trip?" : "End this trip?",
      message: describeEndEffect(trip),
      confirmLabel: "End trip",
      cancelLabel: "Keep going",
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    return runAction("The trip has not ended", isRemote ? tracker.endRemoteTrip : tracker.endTrip);
  }

  return confirmEnd;
}
