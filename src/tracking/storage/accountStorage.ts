import type { StorageService } from "../../services/types";
import { getUserKey } from "../../session/storageKeys";

export type AccountStorage = Omit<StorageService, "removeItem">;

/** Returns `storage` limited to one account's keys. It refuses writes once `signal` is aborted. */
export function createAccountStorage(
  storage: StorageService,
  userId: string,
  signal: AbortSignal,
): AccountStorage {
  const prefix = getUserKey(userId, "");
  return {
    getItem: (name) => storage.getItem(prefix + name),
    async setItem(name, value) {
      if (signal.aborted) throw new Error(`Cannot write ${name}: the account has signed out`);
      await storage.setItem(prefix + name, value);
    },
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    multiRemove: (names) => storage.multiRemove(names.map((name) => prefix + name)),
  };
}
