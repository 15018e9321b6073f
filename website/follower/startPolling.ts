import { SECOND_MS } from "../../domain/units";

/** The phone uploads at most this often. */
const POLL_PERIOD_MS = 15 * SECOND_MS;

/** Calls `poll` now, periodically and on a reconnection, one call at a time and only while visible. */
export function startPolling(poll: () => Promise<void>, signal: AbortSignal): void {
  let isInFlight = false;

  function requestPoll(): void {
    if (isInFlight || document.hidden) return;
    isInFlight = true;
    void poll().finally(() => (isInFlight = false));
  }

  const timer = setInterval(requestPoll, POLL_PERIOD_MS);
  signal.addEventListener("abort", () => clearInterval(timer));
  document.addEventListener("visibilitychange", requestPoll, { signal });
  window.addEventListener("online", requestPoll, { signal });
  // The poll fails at once, which tells the viewer.
  window.addEventListener("offline", requestPoll, { signal });
  requestPoll();
}
