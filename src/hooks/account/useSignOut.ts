import { getTripBlocker } from "./tripGuards";
import { formatCount } from "../../../domain/format/words";
import { useServices } from "../../store/ServicesContext";
import type { TrackerState } from "../../tracking/trackerTypes";
import { useGuardedAction } from "../trip/useGuardedAction";

function describeSignOut({ loadStatus, endedTrips }: TrackerState): string {
  if (loadStatus !== "loaded") {
    return "The trips on this phone couldn’t be read. If one is under way, signing out won’t end it and your contacts may be alerted.";
  }
  const reportCount = endedTrips.reduce((sum, trip) => sum + trip.pendingReportCount, 0);
  return reportCount > 0
    ? `This phone has ${formatCount(reportCount, "position report")} still to send. Sign out now and that part of your track is lost.`
    : "Your details are removed from this phone. They stay in your account.";
}

export function useSignOut(): () => Promise<void> {
  const { dialogs, session, tracker } = useServices();
  const runAction = useGuardedAction();

  return async () => {
    const trackerState = tracker.store.getState();
    const blocker = getTripBlocker(trackerState);
    if (blocker) return dialogs.showMessage(blocker.title, blocker.message);

    const isConfirmed = await dialogs.askConfirmation({
      title: "Sign out?",
      message: describeSignOut(trackerState),
      confirmLabel: "Sign out",
      isDestructive: true,
    });
    if (isConfirmed) await runAction("Couldn’t finish signing out", session.signOut);
  };
}
