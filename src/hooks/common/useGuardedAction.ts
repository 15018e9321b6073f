import { useCallback } from "react";

import { describeError } from "../../../api/describeError";
import { useServices } from "../../store/ServicesContext";

/**
 * Returns a function that runs `action` and resolves to whether it succeeded. A failure is reported
 * and shown in a system alert, with `fallbackText` if its cause is unknown.
 */
export function useGuardedAction() {
  const { crashReports, dialogs } = useServices();
  return useCallback(
    async (
      failureTitle: string,
      action: () => Promise<unknown>,
      fallbackText?: string,
    ): Promise<boolean> => {
      try {
        await action();
        return true;
      } catch (error) {
        crashReports.captureError(error);
        await dialogs.showMessage(failureTitle, describeError(error, fallbackText));
        return false;
      }
    },
    [crashReports, dialogs],
  );
}
