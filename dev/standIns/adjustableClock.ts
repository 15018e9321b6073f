import type { ClockService } from "../../src/services/types";

export type AdjustableClock = ClockService & {
  getOffsetMs(): number;
  /** Moves the clock, and runs the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Cancels all timers and ignores new ones, as when the OS kills the app. */
  stopTimers(): void;
};

type Timer = { dueAt: number; run(): void; cancel(): void };

/** Returns a clock that runs with `getBaseTime`; pass a constant for one that only `advanceTime` moves. */
export function createAdjustableClock(getBaseTime: () => number = Date.now): AdjustableClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  let isStopped = false;
  const now = () => getBaseTime() + offsetMs;

  function runDueTimers(): void {
    for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (timers.has(timer) && timer.dueAt <= now()) timer.run();
    }
  }

  function setTimer(callback: () => void, delayMs: number) {
    if (isStopped) return () => {};
    // A timeout can fire 1 ms before Date.now has advanced by its delay.
    const timeout = setTimeout(runDueTimers, delayMs + 2);
    const timer: Timer = {
      dueAt: now() + delayMs,
      run() {
        timer.cancel();
        callback();
      },
      cancel() {
        clearTimeout(timeout);
        timers.delete(timer);
      },
    };
    timers.add(timer);
    return timer.cancel;
  }

  return {
    now,
    setTimer,
    getOffsetMs: () => offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
      runDueTimers();
    },
    stopTimers() {
      isStopped = true;
      timers.forEach((timer) => timer.cancel());
    },
  };
}
