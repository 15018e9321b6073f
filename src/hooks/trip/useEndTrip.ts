import type { Trip } from "../../../domain/trip/trip";
import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";

const FAILURE_TITLE = "Couldn’t end the trip";
const UNSAVED_END_MESSAGE =
  "Your phone’s storage may be full. Free some space and try again, or end the trip on the Shoreward website.";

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

    return isRemote
      ? runAction(FAILURE_TITLE, tracker.endRemoteTrip)
      : runAction(FAILURE_TITLE, tracker.endTrip, UNSAVED_END_MESSAGE);
  }

  return confirmEnd;
}
