import type { Fix } from "./fix";
import { calculateDistanceNm, interpolatePosition } from "../geo/geodesy";
import { METRES_PER_NM } from "../units";

const MAX_SAMPLE_COUNT = 500;

/** Returns how far `fix` is from where steady motion between its neighbours would put it. */
function calculateResidualM(previous: Fix, fix: Fix, next: Fix): number {
  const fraction = (fix.recordedAt - previous.recordedAt) / (next.recordedAt - previous.recordedAt);
  return calculateDistanceNm(fix, interpolatePosition(previous, next, fraction)) * METRES_PER_NM;
}

/** Returns the typical position noise of `fixes`, whose `recordedAt` must be strictly increasing. */
export function estimateJitterM(fixes: readonly Fix[]): number {
  const stride = Math.ceil(fixes.length / MAX_SAMPLE_COUNT);
  const residualsM: number[] = [];
  for (let index = 0; index < fixes.length; index += stride) {
    const [previous, fix, next] = fixes.slice(index, index + 3);
    if (previous && fix && next) residualsM.push(calculateResidualM(previous, fix, next));
  }
  // The lower quartile excludes the residuals that turns cause.
  return residualsM.sort((a, b) => a - b)[Math.floor(residualsM.length / 4)] ?? 0;
}
