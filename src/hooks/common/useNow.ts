import { useEffect, useState } from "react";

import { SECOND_MS } from "../../../domain/units";
import { useServices } from "../../store/ServicesContext";

/** Returns the server-corrected time, and renders again every `periodMs`. */
export function useNow(periodMs = 10 * SECOND_MS): number {
  const { clock, platform } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let cancelTimer = clock.setTimer(updateNow, periodMs);
    // Timers stop while the app is suspended, and the offset changes without one firing.
    const unsubscribers = [platform.onForeground(updateNow), clock.store.subscribe(updateNow)];

    function updateNow() {
      cancelTimer();
      cancelTimer = clock.setTimer(updateNow, periodMs);
      setNow(clock.now());
    }

    return () => {
      cancelTimer();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, platform, periodMs]);

  return now;
}
