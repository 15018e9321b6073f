import type { Fix } from "./fix";
import { calculateLegSpeedKn, isLongLeg } from "./trackStatistics";

const MAX_SPIKE_FIX_COUNT = 2;
const MIN_SPEED_RATIO = 4;
const MIN_SHORT_JUMP_SPEED_KN = 15;
/** Below this, a fast boat's real run out and back can look like a spike. */
const MIN_LONG_JUMP_SPEED_KN = 30;

type Leg = { from: Fix; to: Fix; speedKn: number };

/** Leg `index` leads from `fixes[index]` to the next fix. */
function listLegs(fixes: readonly Fix[]): Leg[] {
  return fixes.slice(1).map((to, index) => {
    const from = fixes[index] ?? to;
    return { from, to, speedKn: calculateLegSpeedKn(from, to) };
  });
}

/** True if the leg is several times faster than `referenceSpeedKn` and than its fixes report. */
function isJump({ from, to, speedKn }: Leg, referenceSpeedKn = 0): boolean {
  const minSpeedKn = isLongLeg(from, to) ? MIN_LONG_JUMP_SPEED_KN : MIN_SHORT_JUMP_SPEED_KN;
  const expectedSpeedKn = Math.max(referenceSpeedKn, from.speedKn ?? 0, to.speedKn ?? 0);
  return speedKn > Math.max(minSpeedKn, MIN_SPEED_RATIO * expectedSpeedKn);
}

/** At either end of a track no second jump confirms a spike, so a long leg is always kept. */
function isJumpAtTrackEnd(leg: Leg | undefined, adjacentLeg: Leg | undefined): boolean {
  if (!leg || !adjacentLeg) return false;
  return !isLongLeg(leg.from, leg.to) && isJump(leg, adjacentLeg.speedKn);
}

/** True if the track jumps to the fix at `firstIndex`, and back from the fix at `lastIndex`. */
function isSpike(legs: Leg[], firstIndex: number, lastIndex: number): boolean {
  const previousLeg = legs[firstIndex - 2];
  const entryLeg = legs[firstIndex - 1];
  const exitLeg = legs[lastIndex];
  const nextLeg = legs[lastIndex + 1];
  if (!entryLeg) return isJumpAtTrackEnd(exitLeg, nextLeg);
  if (!exitLeg) return isJumpAtTrackEnd(entryLeg, previousLeg);
  if (!previousLeg && !nextLeg) return false;
  if (!isJump(entryLeg, previousLeg?.speedKn) || !isJump(exitLeg, nextLeg?.speedKn)) return false;

  const directSpeedKn = calculateLegSpeedKn(entryLeg.from, exitLeg.to);
  return isJump(entryLeg, directSpeedKn) && isJump(exitLeg, directSpeedKn);
}

/**
 * Drops one or two consecutive outliers that a boat could reach, but only at several times its
 * speed before and after them. `fixes` must be in time order.
 */
export function dropSpikes(fixes: readonly Fix[]): Fix[] {
  const legs = listLegs(fixes);
  const isDropped = fixes.map(() => false);
  for (let firstIndex = 0; firstIndex < fixes.length; firstIndex++) {
    const endIndex = Math.min(firstIndex + MAX_SPIKE_FIX_COUNT, fixes.length);
    for (let lastIndex = firstIndex; lastIndex < endIndex; lastIndex++) {
      if (isSpike(legs, firstIndex, lastIndex)) isDropped.fill(true, firstIndex, lastIndex + 1);
    }
  }
  return fixes.filter((_, index) => !isDropped[index]);
}
