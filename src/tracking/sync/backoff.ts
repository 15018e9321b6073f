import { MINUTE_MS, SECOND_MS } from "../../../domain/units";
import type { Backoff } from "../state/storedState";

const MIN_DELAY_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** While a change is pending, a location event arrives this often and retries it. */
export const CHANGE_RETRY_PERIOD_MS = 30 * SECOND_MS;

export function increaseBackoff(backoff: Backoff | null, now: number): Backoff {
  const failureCount = (backoff?.failureCount ?? 0) + 1;
  const delayMs = Math.min(MIN_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return { failureCount, failedAt: now, nextAttemptAt: now + delayMs };
}

/** Returns `delayMs` after `since`, or `now` if `since` is null or the clock has gone back past it. */
export function calculateDueAt(since: number | null, delayMs: number, now: number): number {
  return since === null || since > now ? now : since + delayMs;
}

/** `isChangeRetry` shortens the wait, so that a timeout does not use up the next location event. */
export function getNextAttemptAt(
  backoff: Backoff | null,
  now: number,
  isChangeRetry = false,
): number {
  if (!backoff) return now;
  const maxDelayMs = isChangeRetry ? CHANGE_RETRY_PERIOD_MS / 3 : MAX_DELAY_MS;
  const delayMs = Math.min(backoff.nextAttemptAt - backoff.failedAt, maxDelayMs);
  return calculateDueAt(backoff.failedAt, delayMs, now);
}
