import { LIMITS } from "../limits";
import { DAY_MS } from "../units";

/** Returns the user-facing reason why `etaAt` is not acceptable at `now`, or null if it is. */
export function getEtaError(etaAt: number, now: number): string | null {
  if (etaAt <= now) return "That time has passed. Choose a later ETA.";
  if (etaAt > now + LIMITS.etaDaysAhead * DAY_MS)
    return `Your ETA can be at most ${LIMITS.etaDaysAhead} days ahead.`;
  return null;
}
