import { SECOND_MS } from "../../../domain/units";

/** The error that remains after a client has applied its offset from the server's clock. */
export const CLOCK_SKEW_MS = 10 * SECOND_MS;

export function isInFuture(clientTime: number, now: number): boolean {
  return clientTime > now + CLOCK_SKEW_MS;
}

/** Replaces a future `clientTime` with `now`, so that a fast clock cannot outrank later events. */
export function correctClientTime(clientTime: number, now: number): number {
  return isInFuture(clientTime, now) ? now : clientTime;
}
