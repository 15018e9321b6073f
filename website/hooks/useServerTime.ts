import { useEffect, useState } from "react";

import { SECOND_MS } from "../../domain/units";
import { useServices } from "../ServicesContext";

/** Returns the server's time and renders again each second. */
export function useServerTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
