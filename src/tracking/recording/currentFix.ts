import { correctFixTime } from "./fixTime";
import { isUsablePosition } from "./fixValidation";
import type { Fix } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import { resolveWithin } from "../timers";
import type { TrackerDependencies } from "../trackerDependencies";

type Dependencies = Pick<TrackerDependencies, "location" | "clock">;

const FIX_TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves within 3 s with a new fix, else the OS's last one, else null, as the OS dated it. */
export async function requestFix({ location, clock }: Dependencies): Promise<Fix | null> {
  async function awaitFix(request: Promise<Fix | null>): Promise<Fix | null> {
    // Both requests reject when location is denied or switched off.
    const fix = await resolveWithin(clock, FIX_TIMEOUT_MS, request).catch(() => null);
    return fix && isUsablePosition(fix) ? fix : null;
  }

  const lastKnownFix = awaitFix(location.getLastKnownFix());
  return (await awaitFix(location.getCurrentFix())) ?? lastKnownFix;
}

/** Returns the newer of the OS's fix and `recordedFix`, dated in the server's time. */
export async function getBestFix(
  dependencies: Dependencies,
  recordedFix: Fix | null,
): Promise<Fix | null> {
  const deviceFix = await requestFix(dependencies);
  if (!deviceFix) return recordedFix;

  const { clock } = dependencies;
  const now = clock.now();
  const { recordedAt } = correctFixTime(deviceFix, { ...clock.store.getState(), now });
  if (recordedFix && recordedFix.recordedAt > recordedAt && recordedFix.recordedAt <= now)
    return recordedFix;
  return { ...deviceFix, recordedAt: Math.min(recordedAt, now) };
}
