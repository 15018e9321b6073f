import { describeSignOut, getTripBlocker } from "./tripGuards";
import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";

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
