import { Mutex } from "async-mutex";

import type { StorageService } from "../services/types";

type CacheStorage = Pick<StorageService, "getItem" | "setItem" | "removeItem"> & {
  entries(): Promise<[key: string, value: string][]>;
};

type IndexEntry = { key: string; length: number };

/**
 * Returns a cache over `storage` that holds at most `maxLength` characters, evicting the least
 * recently written values. A longer value is not stored. `indexKey` holds the list of its entries.
 */
export function createBoundedStorage(
  storage: StorageService,
  indexKey: string,
  maxLength: number,
): CacheStorage {
  const mutex = new Mutex();

  async function readIndex(): Promise<IndexEntry[]> {
    return JSON.parse((await storage.getItem(indexKey)) ?? "[]");
  }

  async function readEntries(): Promise<[string, string][]> {
    const entries: [string, string][] = [];
    for (const { key } of await readIndex()) {
      const value = await storage.getItem(key);
      if (value !== null) entries.push([key, value]);
    }
    return entries;
  }

  async function replaceItem(key: string, value: string | null): Promise<void> {
    const previous = await readIndex();
    const others = previous.filter((entry) => entry.key !== key);
    const candidates = value === null ? others : [{ key, length: value.length }, ...others];

    let totalLength = 0;
    const retained = candidates.filter(({ length }) => (totalLength += length) <= maxLength);
    const retainedKeys = new Set(retained.map((entry) => entry.key));
    const evictedKeys = previous
      .map((entry) => entry.key)
      .filter((entryKey) => !retainedKeys.has(entryKey));

    // In this order, an interruption leaves no value that the index does not list.
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await storage.setItem(indexKey, JSON.stringify(retained));
    if (value !== null) await storage.setItem(key, value);
  }

  return {
    getItem: (key) => storage.getItem(key),
    entries: () => mutex.runExclusive(readEntries),
    setItem: (key, value) =>
      mutex.runExclusive(() => replaceItem(key, value.length <= maxLength ? value : null)),
    removeItem: (key) => mutex.runExclusive(() => replaceItem(key, null)),
  };
}
