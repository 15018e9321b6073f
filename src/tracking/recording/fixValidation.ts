import { isInFuture } from "./fixTime";
import { type Fix, fixSchema } from "../../../domain/track/fix";
import { isNullPosition, isReachable } from "../../../domain/track/trackDistance";
import { SECOND_MS } from "../../../domain/units";

type FixContext = {
  now: number;
  startedAt: number;
  lastRecordedFix: Fix | null;
  /** The fix that the OS delivered before this one, whether or not it was recorded. */
  previousFix: Fix | null;
};

function isMalformed(fix: Fix): boolean {
  return !fixSchema.safeParse(fix).success;
}

function isAheadOfClock(fix: Fix, { now }: FixContext): boolean {
  return isInFuture(fix, now);
}

function isBeforeStart(fix: Fix, { startedAt }: FixContext): boolean {
  return fix.recordedAt < startedAt;
}

/** The server keeps one report per second. */
function isNotNewer(fix: Fix, { lastRecordedFix }: FixContext): boolean {
  return lastRecordedFix !== null && fix.recordedAt < lastRecordedFix.recordedAt + SECOND_MS;
}

/** Two consecutive fixes that agree are accepted, in case the recorded one was the outlier. */
function isImplausibleJump(fix: Fix, { lastRecordedFix, previousFix }: FixContext): boolean {
  if (!lastRecordedFix || !previousFix) return false;
  return !isReachable(lastRecordedFix, fix) && !isReachable(previousFix, fix);
}

const RULES = [
  { reason: "malformed", isViolated: isMalformed },
  { reason: "nullPosition", isViolated: isNullPosition },
  { reason: "inFuture", isViolated: isAheadOfClock },
  { reason: "beforeStart", isViolated: isBeforeStart },
  { reason: "notNewer", isViolated: isNotNewer },
  { reason: "implausibleJump", isViolated: isImplausibleJump },
] as const;

/** Returns why `fix` must not be recorded, or null. */
export function findRejectionReason(fix: Fix, context: FixContext) {
  return RULES.find(({ isViolated }) => isViolated(fix, context))?.reason ?? null;
}

/** True if `fix` is a real position, whatever its age. */
export function isUsablePosition(fix: Fix): boolean {
  return !isMalformed(fix) && !isNullPosition(fix);
}
