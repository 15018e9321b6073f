import { createBoundedStorage } from "./boundedStorage";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";

const createCache = (storage = createMemoryStorage()) => createBoundedStorage(storage, "index", 10);
const readValues = (cache, keys) => Promise.all(keys.map(cache.getItem));

it("evicts the oldest value when a write exceeds the bound", async () => {
  const cache = createCache();

  await Promise.all(["a", "b", "c"].map((key) => cache.setItem(key, "1234")));

  expect(await readValues(cache, ["a", "b", "c"])).toEqual([null, "1234", "1234"]);
});

it("counts a rewritten value once", async () => {
  const cache = createCache();

  await Promise.all(["a", "b", "b"].map((key) => cache.setItem(key, "1234")));

  expect(await cache.getItem("a")).toBe("1234");
});

it("skips a value longer than the bound and keeps the others", async () => {
  const cache = createCache();
  await cache.setItem("a", "1234");

  await cache.setItem("b", "12345678901");

  expect(await readValues(cache, ["a", "b"])).toEqual(["1234", null]);
});

it("applies the bound to values written before a restart", async () => {
  const storage = createMemoryStorage();
  await createCache(storage).setItem("a", "123456");

  await createCache(storage).setItem("b", "123456");

  expect(await storage.getItem("a")).toBeNull();
});
