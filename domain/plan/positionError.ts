import { type Fix, isApproximate } from "../track/fix";
import { MINUTE_MS } from "../units";

/** An older fix can be the OS's cached one, from before the drive to the coast. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export const NO_POSITION_ERROR =
  "Your phone hasn’t found where you are. Try again with a clear view of the sky, or set the point yourself.";

/** Returns the user-facing reason why `fix` cannot be a route point, or null if it can. */
export function getPositionError(fix: Fix | null, now: number): string | null {
  if (!fix || now - fix.recordedAt > MAX_FIX_AGE_MS) return NO_POSITION_ERROR;
  if (isApproximate(fix))
    return "Your phone knows only roughly where you are. Check that precise location is on in Settings, or set the point yourself.";
  return null;
}
