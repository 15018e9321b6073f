import { Mutex } from "async-mutex";

import { getNextAttemptAt } from "./backoff";
import {
  getNextRequestAt,
  hasUrgentChange,
  selectNextRequest,
  type SyncRequest,
} from "./nextRequest";
import { performRequest } from "./performRequest";
import { updateTrips } from "../state/localTrip";
import type { StoredState } from "../state/storedState";
import { createTimer } from "../timers";
import type { AccountContext } from "../trackerDependencies";

export type SyncLoop = ReturnType<typeof createSyncLoop>;

const PREEMPTIBLE_KINDS: SyncRequest["kind"][] = ["reports", "refresh", "remoteCheck"];

function markAllRequestsDue(state: StoredState): StoredState {
  return updateTrips({ ...state, backoff: null, isRemoteCheckDue: true }, (trip) => ({
    ...trip,
    lastResponseAt: null,
    lastUploadAt: null,
  }));
}

/** Sends one request at a time. Each method resolves once nothing is due or a request has failed. */
export function createSyncLoop(context: AccountContext) {
  const { tripStore, clock, accountSignal, publishState, crashReports } = context;
  const mutex = new Mutex();
  const scheduleTimer = createTimer(clock, () => void runExclusive(() => sendDueRequests()));
  let inFlight: { request: SyncRequest; controller: AbortController } | null = null;

  function selectRequest(hasUploaded: boolean): SyncRequest | null {
    if (accountSignal.aborted) return null;
    return selectNextRequest(tripStore.getState(), clock.now(), hasUploaded);
  }

  async function sendDueRequests({ isChangeRetry = false } = {}): Promise<void> {
    const now = clock.now();
    if (getNextAttemptAt(tripStore.getState().backoff, now, isChangeRetry) > now) return;

    let request = selectRequest(false);
    while (request) {
      const controller = new AbortController();
      inFlight = { request, controller };
      publishState({ isSyncing: true });
      if (!(await performRequest(context, request, controller.signal))) return;
      request = selectRequest(request.kind === "reports" && !controller.signal.aborted);
    }
  }

  function finishRun(): void {
    if (inFlight) publishState({ isSyncing: false });
    inFlight = null;
    if (accountSignal.aborted) return;
    const state = tripStore.getState();
    const now = clock.now();
    scheduleTimer(Math.max(getNextRequestAt(state, now), getNextAttemptAt(state.backoff, now)));
  }

  function runExclusive(run: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => run().finally(finishRun)).catch(crashReports.captureError);
  }

  /** `update` waits for the current run, so that a failure in that run cannot undo it. */
  function syncAfterUpdate(update: (state: StoredState) => StoredState): Promise<void> {
    return runExclusive(async () => {
      await tripStore.applyUpdate(update);
      await sendDueRequests();
    });
  }

  return {
    /** Sends what is due. A pending change is retried sooner than the backoff would allow. */
    syncDue: () =>
      runExclusive(() => sendDueRequests({ isChangeRetry: hasUrgentChange(tripStore.getState()) })),

    /** Sends a new change at once, aborting an upload that would delay it. */
    syncChange(): Promise<void> {
      if (inFlight && PREEMPTIBLE_KINDS.includes(inFlight.request.kind))
        inFlight.controller.abort();
      return syncAfterUpdate((state) => ({ ...state, backoff: null }));
    },

    /** Sends everything at once, or reads the server's state if there is nothing to send. */
    syncAll: () => syncAfterUpdate(markAllRequestsDue),

    /** The request is sent again, unless the account has signed out. */
    abortRequest: () => inFlight?.controller.abort(),

    stopLoop(): void {
      inFlight?.controller.abort();
      scheduleTimer(Infinity);
    },
  };
}
