import type { Fix } from "./fix";
import { calculateDistanceNm } from "../geo/geodesy";
import { HOUR_MS, MINUTE_MS } from "../units";

/** Over this time, GPS error adds little to a leg's speed. */
const LONG_LEG_MS = 2 * MINUTE_MS;

export function calculateAverageSpeedKn(distanceNm: number, durationMs: number): number {
  return durationMs > 0 ? distanceNm / (durationMs / HOUR_MS) : 0;
}

export function calculateLegSpeedKn(from: Fix, to: Fix): number {
  return calculateAverageSpeedKn(calculateDistanceNm(from, to), to.recordedAt - from.recordedAt);
}

export function isLongLeg(from: Fix, to: Fix): boolean {
  return to.recordedAt - from.recordedAt >= LONG_LEG_MS;
}

/** Returns the speed between consecutive fixes. A reported speed describes only a short leg. */
export function estimateSpeedKn(from: Fix, to: Fix): number {
  return to.speedKn === null || isLongLeg(from, to) ? calculateLegSpeedKn(from, to) : to.speedKn;
}

/**
 * Returns the highest speed that was held for three legs, because one bad fix distorts two. A long
 * leg counts alone, up to the higher speed that its ends report. `fixes` must be in time order.
 */
export function calculateTopSpeedKn(fixes: readonly Fix[]): number {
  const speedsKn = fixes.map((fix, index) => estimateSpeedKn(fixes[index - 1] ?? fix, fix));

  return fixes.reduce((topSpeedKn, fix, index) => {
    const previousFix = fixes[index - 1] ?? fix;
    const heldSpeedKn = Math.min(speedsKn[index - 1] ?? 0, speedsKn[index + 1] ?? 0);
    const reportedSpeedKn = isLongLeg(previousFix, fix)
      ? Math.max(previousFix.speedKn ?? 0, fix.speedKn ?? 0)
      : 0;
    const confirmedSpeedKn = Math.min(speedsKn[index] ?? 0, Math.max(heldSpeedKn, reportedSpeedKn));
    return Math.max(topSpeedKn, confirmedSpeedKn);
  }, 0);
}
