import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { AccountStorage } from "./accountStorage";
import { findTrip } from "../state/localTrip";
import { EMPTY_STATE, type StoredState, storedStateSchema } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

/** The only writer of an account's tracking state. Updates run one at a time, in call order. */
export type TripStore = {
  getState(): StoredState;
  subscribe(listener: (state: StoredState, previousState: StoredState) => void): () => void;
  /** For fixes and the skipper's changes: takes effect only once persisted, and otherwise rejects. */
  commitUpdate(update: (state: StoredState) => StoredState | Promise<StoredState>): Promise<void>;
  /**
   * For what the server or the OS has already done: takes effect even if the write fails, so that
   * a full disk cannot stop the sync. Requests are idempotent, so a restart only repeats them.
   */
  applyUpdate(update: (state: StoredState) => StoredState): Promise<void>;
};

type Dependencies = Pick<
  AccountContext,
  "reportQueue" | "crashReports" | "publishState" | "accountSignal"
>;

const STATE_KEY = "trips";

/** Rejects if the stored state cannot be read or parsed, and then leaves it as it is. */
export async function loadTripStore(
  storage: AccountStorage,
  { reportQueue, crashReports, publishState, accountSignal }: Dependencies,
): Promise<TripStore> {
  const json = await storage.getItem(STATE_KEY);
  let persistedState = json === null ? EMPTY_STATE : storedStateSchema.parse(JSON.parse(json));
  const store = createStore(() => persistedState);
  const mutex = new Mutex();

  async function persistState(state: StoredState): Promise<void> {
    // Parsing first keeps an invalid change from making every later load fail.
    const stateJson = JSON.stringify(storedStateSchema.parse(state));
    try {
      await storage.setItem(STATE_KEY, stateJson);
    } catch (error) {
      publishState({ hasStorageError: true });
      throw error;
    }
    const isTripRemoved = persistedState.trips.some(({ base }) => !findTrip(state, base.id));
    persistedState = state;
    if (isTripRemoved)
      await reportQueue.removeOrphanedChunks(state.trips).catch(crashReports.captureError);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    commitUpdate: (update) =>
      mutex.runExclusive(async () => {
        const state = await update(store.getState());
        if (state === store.getState()) return;
        await persistState(state);
        publishState({ hasStorageError: false });
        store.setState(state, true);
      }),
    applyUpdate: (update) =>
      mutex.runExclusive(async () => {
        if (accountSignal.aborted) return;
        const state = update(store.getState());
        if (state === store.getState()) return;
        await persistState(state).catch(crashReports.captureError);
        store.setState(state, true);
      }),
  };
}
