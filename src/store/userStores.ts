import { QueryClient } from "@tanstack/react-query";

import { loadPersistedStore } from "./persistedStore";
import { INITIAL_PLAN_DRAFT_STATE } from "./planDraft";
import { INITIAL_PREFERENCES } from "./preferences";
import { createQueryPersisters } from "./queryPersisters";
import { MINUTE_MS } from "../../domain/units";
import type { Services } from "../services/types";
import { getUserKey } from "../session/storageKeys";

export type UserStores = Awaited<ReturnType<typeof loadUserStores>>;

/** Loads the caches and stores that belong to one account. */
export async function loadUserStores(services: Services, userId: string) {
  return {
    queryClient: new QueryClient({
      // The OS's connectivity flag can be wrong at sea, so a request is always attempted.
      defaultOptions: {
        queries: { networkMode: "always", retry: false, staleTime: MINUTE_MS },
        mutations: { networkMode: "always" },
      },
    }),
    persisters: createQueryPersisters(services.storage, userId),
    preferences: await loadPersistedStore(
      services,
      getUserKey(userId, "preferences"),
      INITIAL_PREFERENCES,
    ),
    planDraft: await loadPersistedStore(
      services,
      getUserKey(userId, "planDraft"),
      INITIAL_PLAN_DRAFT_STATE,
    ),
  };
}
