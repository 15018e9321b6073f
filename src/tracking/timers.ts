import { DAY_MS } from "../../domain/units";
import type { ClockService } from "../services/types";

/** setTimeout overflows at 24.8 days and then fires at once. */
const MAX_DELAY_MS = DAY_MS;

/** Resolves with null if `operation` has not settled within `timeoutMs`. It keeps running. */
export function resolveWithin<T>(
  clock: ClockService,
  timeoutMs: number,
  operation: Promise<T>,
): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => resolve(null), timeoutMs);
    operation.finally(cancelTimer).then(resolve, reject);
  });
}

/** Returns a function that moves one timer to `dueAt`; Infinity cancels it. It can fire early. */
export function createTimer(clock: ClockService, callback: () => void) {
  let cancelTimer = () => {};
  return function scheduleTimer(dueAt: number): void {
    cancelTimer();
    if (dueAt === Infinity) return;
    const delayMs = Math.min(Math.max(0, dueAt - clock.now()), MAX_DELAY_MS);
    cancelTimer = clock.setTimer(callback, delayMs);
  };
}
