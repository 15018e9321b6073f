import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";

import { createBoundedStorage } from "./boundedStorage";
import type { StorageService } from "../services/types";
import { getUserKey } from "../session/storageKeys";

/**
 * Returns one persister per cache. Each has its own bound in characters, so that no cache can evict
 * another or fill the space that the report queue needs.
 */
export function createQueryPersisters(storage: StorageService, userId: string) {
  function createPersister(name: string, maxLength: number) {
    const prefix = getUserKey(userId, `cache/${name}`);
    return experimental_createQueryPersister({
      storage: createBoundedStorage(storage, `${prefix}/index`, maxLength),
      prefix,
      maxAge: Infinity,
    });
  }

  return {
    account: createPersister("account", 100_000),
    tripList: createPersister("tripList", 300_000),
    tripDetail: createPersister("tripDetail", 1_500_000),
    nearby: createPersister("nearby", 500_000),
  };
}
