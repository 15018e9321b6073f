import { type AccountTracker, startAccountTracker } from "./accountTracker";
import type { LocationUpdates } from "./recording/locationUpdates";
import { createAccountStorage } from "./storage/accountStorage";
import { createReportQueue } from "./storage/reportQueue";
import { loadTripStore } from "./storage/tripStore";
import type { TrackerDependencies } from "./trackerDependencies";
import type { Tracker, TrackerState } from "./trackerTypes";

export type AccountLoader = ReturnType<typeof createAccountLoader>;

type Options = { userId: string; store: Tracker["store"]; locationUpdates: LocationUpdates };

export function createAccountLoader(
  dependencies: TrackerDependencies,
  { userId, store, locationUpdates }: Options,
) {
  const controller = new AbortController();
  const accountSignal = controller.signal;
  const storage = createAccountStorage(dependencies.storage, userId, accountSignal);
  const reportQueue = createReportQueue(storage, dependencies.crashReports);
  let loading: Promise<AccountTracker> | null = null;

  function publishState(state: Partial<TrackerState>): void {
    if (!accountSignal.aborted) store.setState(state);
  }

  async function readAndStartTracker(): Promise<AccountTracker> {
    const context = { ...dependencies, reportQueue, accountSignal, publishState };
    const tripStore = await loadTripStore(storage, context);
    if (accountSignal.aborted) throw new Error("The account signed out while its trips loaded");
    return startAccountTracker({ ...context, tripStore }, locationUpdates);
  }

  function handleLoadError(error: unknown): never {
    loading = null;
    publishState({ loadStatus: "failed" });
    throw error;
  }

  return {
    userId,
    /** Loads once. After a failure, the next call tries again. */
    loadTracker: () => (loading ??= readAndStartTracker().catch(handleLoadError)),
    /** Stops the account's requests, timers and writes. */
    closeAccount: () => controller.abort(),
  };
}
