import { createServerClock } from "./serverClock";
import { CLOCK_OFFSET_KEY } from "./storageKeys";
import { createAdjustableClock } from "../../dev/standIns/adjustableClock";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../domain/units";

const PHONE_TIME = Date.parse("2027-06-12T10:00:00Z");

async function loadClock(storage = createMemoryStorage()) {
  const phoneClock = createAdjustableClock(() => PHONE_TIME);
  const clock = createServerClock({
    clock: phoneClock,
    storage,
    crashReports: { captureError: jest.fn() },
  });
  await clock.loaded;
  return { clock, phoneClock, storage };
}

it("gives the server's time after a response", async () => {
  const { clock } = await loadClock();

  clock.startSample()(PHONE_TIME + 2 * HOUR_MS);

  expect(clock.now()).toBe(PHONE_TIME + 2 * HOUR_MS);
});

it("keeps the offset across a restart", async () => {
  const { clock, storage } = await loadClock();
  clock.startSample()(PHONE_TIME + 2 * HOUR_MS);

  const restarted = await loadClock(storage);

  expect(restarted.clock.now()).toBe(PHONE_TIME + 2 * HOUR_MS);
});

it("ignores a corrupt stored offset", async () => {
  const { clock } = await loadClock(createMemoryStorage(new Map([[CLOCK_OFFSET_KEY, "7x"]])));

  expect(clock.now()).toBe(PHONE_TIME);
});

it.each([
  ["a slow response", 14 * SECOND_MS],
  ["a clock that is set back during the request", -HOUR_MS],
])("takes no offset from %s", async (_cause, elapsedMs) => {
  const { clock, phoneClock } = await loadClock();
  const finishSample = clock.startSample();
  phoneClock.advanceTime(elapsedMs);

  finishSample(PHONE_TIME);

  expect(clock.store.getState().clockOffsetMs).toBe(0);
});

it.each([
  [5, true],
  [6, false],
])("%i minutes after a response has isVerified %s", async (elapsedMin, isVerified) => {
  const { clock, phoneClock } = await loadClock();
  clock.startSample()(PHONE_TIME);

  phoneClock.advanceTime(elapsedMin * MINUTE_MS);

  expect(clock.isVerified()).toBe(isVerified);
});
