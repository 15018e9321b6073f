import { interpolatePosition } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";
import type { Fix } from "../track/fix";
import { estimateSpeedKn } from "../track/trackStatistics";

type ReplayFrame = { instant: number; position: LatLng; speedKn: number };

/** Returns how many of `fixes`, which must be in time order, were recorded by `instant`. */
export function countFixesUntil(fixes: readonly Fix[], instant: number): number {
  let low = 0;
  let high = fixes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((fixes[middle]?.recordedAt ?? Infinity) <= instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the boat's state at `progress` (0 to 1) of the recorded time; null without a fix. */
export function getReplayFrame(fixes: readonly Fix[], progress: number): ReplayFrame | null {
  const firstFix = fixes[0];
  const lastFix = fixes.at(-1);
  if (!firstFix || !lastFix) return null;

  const instant = firstFix.recordedAt + progress * (lastFix.recordedAt - firstFix.recordedAt);
  const passedCount = countFixesUntil(fixes, instant);
  const from = fixes[passedCount - 1] ?? firstFix;
  const to = fixes[passedCount] ?? lastFix;
  const fraction =
    from === to ? 0 : (instant - from.recordedAt) / (to.recordedAt - from.recordedAt);
  return {
    instant,
    position: interpolatePosition(from, to, fraction),
    speedKn: estimateSpeedKn(from, to),
  };
}
