import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { CLOCK_OFFSET_KEY } from "./storageKeys";
import { MINUTE_MS } from "../../domain/units";
import type { ClockService, Services } from "../services/types";

export type ServerClock = ClockService & {
  /** `clockOffsetMs` is the server's time minus the phone's. */
  store: StoreApi<{ clockOffsetMs: number }>;
  /** Resolves once the persisted offset applies. */
  loaded: Promise<void>;
  /** Call as a request leaves, and call the result with the response's `serverTime`. */
  startSample(): (serverTime: number) => void;
  /** False if no recent response confirms the offset, so the phone's clock may have changed. */
  isVerified(): boolean;
};

const TOLERANCE_MS = 2000;
const MAX_SAMPLE_AGE_MS = 5 * MINUTE_MS;

const storedOffsetSchema = z.coerce.number().int().catch(0);

/** Returns the phone's clock corrected to the server's, which decides when a trip is overdue. */
export function createServerClock({
  clock,
  storage,
  crashReports,
}: Pick<Services, "clock" | "storage" | "crashReports">): ServerClock {
  const store = createStore(() => ({ clockOffsetMs: 0 }));
  const loaded = storage
    .getItem(CLOCK_OFFSET_KEY)
    .then((value) => store.setState({ clockOffsetMs: storedOffsetSchema.parse(value) }))
    .catch(crashReports.captureError);
  let sampledAt = -Infinity;

  function startSample() {
    const sentAt = clock.now();
    return (serverTime: number) => {
      const uncertaintyMs = (clock.now() - sentAt) / 2;
      // A negative round trip means that the phone's clock was set back during the request.
      if (uncertaintyMs < 0) return;
      sampledAt = sentAt;
      const clockOffsetMs = Math.round(serverTime - sentAt - uncertaintyMs);
      // The server's reading lies anywhere in the round trip, so a slow response is no evidence.
      const differenceMs = Math.abs(clockOffsetMs - store.getState().clockOffsetMs);
      if (differenceMs <= uncertaintyMs + TOLERANCE_MS) return;
      store.setState({ clockOffsetMs });
      storage.setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs)).catch(crashReports.captureError);
    };
  }

  return {
    now: () => clock.now() + store.getState().clockOffsetMs,
    setTimer: clock.setTimer,
    store,
    loaded,
    startSample,
    isVerified: () => Math.abs(clock.now() - sampledAt) <= MAX_SAMPLE_AGE_MS,
  };
}
