import { Mutex } from "async-mutex";
import { getAdapter } from "axios";

import { createPushFeed } from "./pushFeed";
import { getServerState, runOverdueCheck, setServerClockOffset } from "./simulatorClient";
import { createSimulatedPhone, type PhoneOptions } from "./standIns/simulatedPhone";
import type { Fix } from "../domain/track/fix";
import { MINUTE_MS } from "../domain/units";

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

/** Returns a simulated phone whose clock moves together with the emulated server's. */
export async function createSimulator({
  httpAdapter = getAdapter("fetch"),
  ...phoneOptions
}: PhoneOptions) {
  const mutex = new Mutex();
  let serverClockUpdate = Promise.resolve();
  let upcomingFixes: Fix[] = [];

  const phone = createSimulatedPhone({
    ...phoneOptions,
    // A response from between the two clock changes would look like a wrong phone clock.
    httpAdapter: (config) => serverClockUpdate.then(() => httpAdapter(config)),
  });
  const { clock, store } = phone;
  const pushFeed = createPushFeed(phoneOptions.auth, phone.deliverPush);
  clock.advanceTime((await getServerState()).offsetMs);
  // getHealth fails until the first check.
  await runOverdueCheck();

  async function deliverDueFixes(): Promise<void> {
    const futureIndex = upcomingFixes.findIndex((fix) => fix.recordedAt > clock.now());
    const dueFixes = upcomingFixes.splice(0, futureIndex === -1 ? Infinity : futureIndex);
    const position = dueFixes.at(-1);
    if (position) store.setState({ position });
    await (position || upcomingFixes.length > 0
      ? phone.deliverFixes(dueFixes)
      : phone.deliverFixes());
  }

  async function advanceClocks(durationMs: number): Promise<void> {
    serverClockUpdate = setServerClockOffset(clock.getOffsetMs() + durationMs);
    clock.advanceTime(durationMs);
    await serverClockUpdate;
  }

  /** Returns the server's log, after handing the phone any new push in it. */
  async function readServerLog() {
    const { log } = await getServerState();
    if (store.getState().isConnected) pushFeed.deliverNewPushes(log);
    return log;
  }

  return {
    phone,
    readServerLog,
    /** Runs the location task once, as the OS does every few seconds. */
    emitLocationEvent: () => mutex.runExclusive(deliverDueFixes),
    /** Makes the GPS deliver each of `fixes` once its `recordedAt` has passed. */
    followTrack(fixes: Fix[]) {
      upcomingFixes = [...fixes];
    },
    /** Advances both clocks, with a location event after each `stepMs`, then runs the overdue check. */
    advanceTime: (durationMs: number, stepMs = MINUTE_MS) =>
      mutex.runExclusive(async () => {
        for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
          await advanceClocks(Math.min(stepMs, remainingMs));
          await deliverDueFixes();
        }
        await runOverdueCheck();
        await readServerLog();
      }),
  };
}
