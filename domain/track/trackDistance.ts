import { dropSpikes } from "./dropSpikes";
import { dropStationaryFixes } from "./dropStationaryFixes";
import { estimateJitterM } from "./estimateJitter";
import { type Fix, isApproximate, sumAccuraciesM } from "./fix";
import { calculateDistanceNm } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";
import { HOUR_MS, METRES_PER_NM, SECOND_MS } from "../units";

const MAX_SPEED_METRES_PER_SEC = 50;
const METRES_PER_DEGREE = 111_200;

/** A short leg adds jitter to the distance, and a long one cuts the corner of each tack. */
const LEG_THRESHOLD_M = { min: 20, max: 60 };
const LEG_TO_JITTER_RATIO = 9;

/** A receiver that misdates a fix is early by a day or more, and recovers within a few fixes. */
const MISDATED_GAP_MS = 12 * HOUR_MS;
const MAX_MISDATED_FRACTION = 0.01;

/** True for (0, 0), which a receiver reports when it has no position. */
export function isNullPosition({ lat, lon }: LatLng): boolean {
  return lat === 0 && lon === 0;
}

/** True if a boat could travel between the two fixes, given their times and accuracies. */
export function isReachable(from: Fix, to: Fix): boolean {
  const elapsedSec = Math.abs(to.recordedAt - from.recordedAt) / SECOND_MS;
  const rangeM = MAX_SPEED_METRES_PER_SEC * elapsedSec + sumAccuraciesM(from, to);
  // This bound settles almost every pair without trigonometry.
  const upperBoundM =
    (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)) * METRES_PER_DEGREE;
  return upperBoundM <= rangeM || calculateDistanceNm(from, to) * METRES_PER_NM <= rangeM;
}

function hasValidPosition(fix: Fix): boolean {
  const isInRange = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  return isInRange && !isNullPosition(fix) && (fix.accuracyM ?? 0) >= 0;
}

/** Keeps one fix per `recordedAt`. Ties are broken by position, so input order has no effect. */
function sortByTime(fixes: readonly Fix[]): Fix[] {
  return [...fixes]
    .sort((a, b) => a.recordedAt - b.recordedAt || a.lat - b.lat || a.lon - b.lon)
    .filter((fix, index, sorted) => fix.recordedAt !== sorted[index + 1]?.recordedAt);
}

/** A fix dated days early sorts first, where the long gap hides it from the speed check. */
function dropMisdatedPrefix(fixes: Fix[]): Fix[] {
  const candidates = fixes.slice(0, Math.floor(fixes.length * MAX_MISDATED_FRACTION));
  const lastMisdatedIndex = candidates.findLastIndex(
    (fix, index) => (fixes[index + 1] ?? fix).recordedAt - fix.recordedAt > MISDATED_GAP_MS,
  );
  return fixes.slice(lastMisdatedIndex + 1);
}

/** Returns the longest range in which each fix is reachable from the one before it. */
function findLongestRun(fixes: Fix[]): { startIndex: number; endIndex: number } {
  const longest = { startIndex: 0, endIndex: 0 };
  let startIndex = 0;
  fixes.forEach((fix, index) => {
    const nextFix = fixes[index + 1];
    if (nextFix && isReachable(fix, nextFix)) return;
    const endIndex = index + 1;
    if (endIndex - startIndex > longest.endIndex - longest.startIndex)
      Object.assign(longest, { startIndex, endIndex });
    startIndex = endIndex;
  });
  return longest;
}

/** Returns `track` followed by each of `candidates` that is reachable from the last fix kept. */
function extendTrack(track: Fix[], candidates: Fix[]): Fix[] {
  const extendedTrack = [...track];
  for (const fix of candidates) {
    if (isReachable(extendedTrack.at(-1) ?? fix, fix)) extendedTrack.push(fix);
  }
  return extendedTrack;
}

/**
 * Returns `fixes` in time order without outliers. The track grows in both directions from its
 * longest consistent run, because the first fix can itself be the outlier.
 */
export function selectPlausibleFixes(fixes: readonly Fix[]): Fix[] {
  const sortedFixes = dropMisdatedPrefix(sortByTime(fixes.filter(hasValidPosition)));
  const { startIndex, endIndex } = findLongestRun(sortedFixes);
  const reversedTrack = extendTrack(
    sortedFixes.slice(startIndex, endIndex).reverse(),
    sortedFixes.slice(0, startIndex).reverse(),
  );
  return dropSpikes(extendTrack(reversedTrack.reverse(), sortedFixes.slice(endIndex)));
}

/** Like `selectPlausibleFixes`, and without the approximate fixes. */
export function selectPreciseFixes(fixes: readonly Fix[]): Fix[] {
  return selectPlausibleFixes(fixes.filter((fix) => !isApproximate(fix)));
}

function calculateLegThresholdM(fixes: readonly Fix[]): number {
  const thresholdM = LEG_TO_JITTER_RATIO * estimateJitterM(fixes);
  return Math.min(Math.max(thresholdM, LEG_THRESHOLD_M.min), LEG_THRESHOLD_M.max);
}

/** Returns the distance along a result of `selectPreciseFixes`, ignoring jitter. */
export function sumLegsNm(preciseFixes: readonly Fix[]): number {
  const movingFixes = dropStationaryFixes(preciseFixes);
  const thresholdM = calculateLegThresholdM(movingFixes);
  let totalNm = 0;
  let legStart: Fix | undefined;
  for (const fix of movingFixes) {
    legStart ??= fix;
    const legNm = calculateDistanceNm(legStart, fix);
    if (legNm * METRES_PER_NM < Math.max(thresholdM, sumAccuraciesM(legStart, fix))) continue;
    totalNm += legNm;
    legStart = fix;
  }
  return totalNm;
}

/** Returns the distance travelled, ignoring jitter and implausible fixes, in any input order. */
export function calculateTrackDistanceNm(fixes: readonly Fix[]): number {
  return sumLegsNm(selectPreciseFixes(fixes));
}
