import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "../services/types";

/** Loads the store that is saved under `key` on each change. */
export async function loadPersistedStore<State>(
  { storage, crashReports }: Pick<Services, "storage" | "crashReports">,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const reportingStorage = {
    getItem: (name: string) => storage.getItem(name),
    setItem: (name: string, value: string) =>
      storage.setItem(name, value).catch(crashReports.captureError),
    removeItem: (name: string) => storage.removeItem(name),
  };
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => reportingStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
