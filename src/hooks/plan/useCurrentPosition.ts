import { useMutation } from "@tanstack/react-query";

import { useLocationPermission } from "./useLocationPermission";
import type { LatLng } from "../../../domain/geo/latLng";
import { getPositionError, NO_POSITION_ERROR } from "../../../domain/plan/positionError";
import { useServices } from "../../store/ServicesContext";

/** "Use my position", with its permission flow. The caller renders `prompt` in a LocationPromptSheet. */
export function useCurrentPosition() {
  const { clock, dialogs, tracker } = useServices();
  const { prompt, ensureLocationAccess } = useLocationPermission();
  const showError = (message: string) => void dialogs.showMessage("No position yet", message);

  const { mutate, isPending } = useMutation({
    async mutationFn(): Promise<LatLng | null> {
      if (!(await ensureLocationAccess())) return null;
      const fix = await tracker.getBestFix();
      const error = getPositionError(fix, clock.now());
      if (error) showError(error);
      return fix && !error ? { lat: fix.lat, lon: fix.lon } : null;
    },
    onError: () => showError(NO_POSITION_ERROR),
  });

  function requestPosition(onPosition: (position: LatLng) => void): void {
    mutate(undefined, { onSuccess: (position) => position && onPosition(position) });
  }

  return { prompt, isLocating: isPending, requestPosition };
}
