import type { Fix } from "../../../domain/track/fix";
import { DAY_MS, MINUTE_MS } from "../../../domain/units";

/** The server's time, and that minus the phone's. */
export type ClockReading = { now: number; clockOffsetMs: number };

/** The newest fix of a location event, and when the event arrived. */
export type Delivery = { fix: Fix; receivedAt: number };

const GPS_ROLLOVER_MS = 1024 * 7 * DAY_MS;
const FUTURE_TOLERANCE_MS = MINUTE_MS;

export function isInFuture({ recordedAt }: Pick<Fix, "recordedAt">, now: number): boolean {
  return recordedAt > now + FUTURE_TOLERANCE_MS;
}

/**
 * Returns `fix` dated in the server's time. The OS stamps a fix by the phone's clock or by GPS time,
 * which an old receiver gives 1,024 weeks early. The reading that is nearest to `now` is taken.
 */
export function correctFixTime(fix: Fix, { now, clockOffsetMs }: ClockReading): Fix {
  const timestamp = Math.round(fix.recordedAt);
  const [recordedAt = timestamp] = [
    timestamp + clockOffsetMs,
    timestamp,
    timestamp + GPS_ROLLOVER_MS,
  ]
    .filter((reading) => !isInFuture({ recordedAt: reading }, now))
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now));
  return { ...fix, recordedAt };
}

/**
 * Returns what to add to fixes that are live but dated by another clock than ours, or else 0. That
 * happens with GPS time on a wrong phone clock whose offset is not known yet. Unlike a cached or
 * corrupt timestamp, a live one advances in step with the phone's clock.
 */
export function measureLiveSkewMs(previous: Delivery, current: Delivery): number {
  const elapsedMs = current.receivedAt - previous.receivedAt;
  const advanceMs = current.fix.recordedAt - previous.fix.recordedAt;
  const isLive = Math.abs(advanceMs - elapsedMs) < elapsedMs / 2;
  const skewMs = current.receivedAt - current.fix.recordedAt;
  return isLive && Math.abs(skewMs) > FUTURE_TOLERANCE_MS ? skewMs : 0;
}
