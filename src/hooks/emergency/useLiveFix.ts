import { useEffect, useState } from "react";

import type { Fix } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import { useServices } from "../../store/ServicesContext";

export type LiveFix = { fix: Fix | null; isLocating: boolean };

const REFRESH_DELAY_MS = 5 * SECOND_MS;

/** Returns the active trip's last fix at once, and then the best fix every few seconds. */
export function useLiveFix(): LiveFix {
  const { clock, platform, tracker } = useServices();
  const [liveFix, setLiveFix] = useState<LiveFix>(() => ({
    fix: tracker.store.getState().activeTrip?.trip.latestFix ?? null,
    isLocating: true,
  }));

  useEffect(() => {
    let isMounted = true;
    let cancelTimer = () => {};

    async function refreshFix() {
      // The location task keeps timers running in the background, where nobody reads the screen.
      const fix = platform.isInForeground() ? await tracker.getBestFix() : null;
      if (!isMounted) return;
      setLiveFix((previous) => ({ fix: fix ?? previous.fix, isLocating: false }));
      cancelTimer = clock.setTimer(refreshFix, REFRESH_DELAY_MS);
    }

    void refreshFix();
    return () => {
      isMounted = false;
      cancelTimer();
    };
  }, [clock, platform, tracker]);

  return liveFix;
}
