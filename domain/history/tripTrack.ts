import { getReplayFrame } from "./replayFrame";
import type { Fix } from "../track/fix";
import { decodeReport, type Report } from "../track/reportCodec";
import { simplifyTrack } from "../track/simplifyTrack";
import { selectPlausibleFixes, selectPreciseFixes, sumLegsNm } from "../track/trackDistance";
import { calculateAverageSpeedKn, calculateTopSpeedKn } from "../track/trackStatistics";

const PROFILE_PERIOD_COUNT = 40;
const SAMPLES_PER_PERIOD = 10;

export type TripTrack = {
  /** Every usable fix, in time order. */
  fixes: Fix[];
  /** The subset of `fixes` that is drawn. */
  line: Fix[];
  /** From the first fix to the last. */
  durationMs: number;
  distanceNm: number;
  topSpeedKn: number;
  /** The mean speed in each of a fixed number of equal periods. */
  speedProfileKn: number[];
};

function calculateSpeedProfileKn(fixes: Fix[]): number[] {
  return Array.from({ length: PROFILE_PERIOD_COUNT }, (_, periodIndex) => {
    let totalKn = 0;
    for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_PERIOD; sampleIndex++) {
      const progress = (periodIndex + sampleIndex / SAMPLES_PER_PERIOD) / PROFILE_PERIOD_COUNT;
      totalKn += getReplayFrame(fixes, progress)?.speedKn ?? 0;
    }
    return totalKn / SAMPLES_PER_PERIOD;
  });
}

/** Decodes, measures and simplifies a trip's reports, which may be in any order. */
export function prepareTripTrack(reports: readonly Report[]): TripTrack {
  const recordedFixes = reports.map(decodeReport);
  const preciseFixes = selectPreciseFixes(recordedFixes);
  // Approximate fixes scatter the line, so they are used only when the trip has no other.
  const fixes = preciseFixes.length > 0 ? preciseFixes : selectPlausibleFixes(recordedFixes);
  const durationMs = (fixes.at(-1)?.recordedAt ?? 0) - (fixes[0]?.recordedAt ?? 0);
  const distanceNm = sumLegsNm(preciseFixes);
  return {
    fixes,
    line: simplifyTrack(fixes),
    durationMs,
    distanceNm,
    // A track of a few fixes confirms no speed, but its top speed is at least its average.
    topSpeedKn: Math.max(
      calculateTopSpeedKn(fixes),
      calculateAverageSpeedKn(distanceNm, durationMs),
    ),
    speedProfileKn: calculateSpeedProfileKn(fixes),
  };
}
