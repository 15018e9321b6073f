import { createFakeAuth } from "./fakeAuth";
import { createFaultyNetwork } from "./faultyNetwork";
import { createMemoryTripServer } from "./memoryTripServer";
import { buildSailPlanRequest } from "./tripRequests";
import { createAdjustableClock } from "../../dev/standIns/adjustableClock";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { createSimulatedPhone } from "../../dev/standIns/simulatedPhone";
import { sailPlanSchema } from "../../domain/trip/sailPlan";
import { createAppServices } from "../../src/services/appServices";

export const START_AT = Date.parse("2027-06-12T10:00:00Z");
export const USER = { id: "jo", email: "jo@example.com" };

const VESSEL = {
  id: "6f1c1d0e-8a41-4c55-9d55-0b7f5f0a0001",
  name: "Tern",
  type: "sailingBoat",
  lengthM: 7.5,
  hullColour: "White",
  sailNumber: null,
  callSign: null,
  mmsi: null,
  beaconHexId: null,
  updatedAt: START_AT,
};

export const ACCOUNT = {
  profile: { ...USER, name: "Jo Marsh", mobile: "+447700900123", registrationComplete: true },
  vessels: [VESSEL],
  contacts: [
    { id: "6f1c1d0e-8a41-4c55-9d55-0b7f5f0a0002", name: "Sam Marsh", mobile: "+447700900456" },
  ],
  checklist: [],
};

export function buildFix(recordedAt, overrides = {}) {
  return { lat: 50.785, lon: -1.108, accuracyM: 8, speedKn: 0, recordedAt, ...overrides };
}

/** Every stand-in answers in microtasks, so one macrotask lets the tracker run until it is idle. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

const runningHarnesses = new Set();
afterEach(() => runningHarnesses.forEach((harness) => harness.killApp()));

/**
 * Runs the real tracker, session and API client on a simulated phone against an in-memory server.
 * Time stands at START_AT until `advanceTime`. The methods of `storage` can be replaced to fail.
 */
export async function startTracker({ state = {}, values = new Map(), clockErrorMs = 0 } = {}) {
  const server = createMemoryTripServer(ACCOUNT, () => harness.now);
  const harness = {
    now: START_AT,
    /** The phone's time minus the server's. */
    clockErrorMs,
    values,
    storage: createMemoryStorage(values),
    server,
    network: createFaultyNetwork(server),
    getState: () => harness.tracker.store.getState(),
    getStatus: () => harness.getState().activeTrip.status,
    listPhoneLog: (kind) => harness.phone.store.getState().log.filter((each) => each.kind === kind),

    async setPhoneState(phoneState) {
      harness.phone.store.setState(phoneState);
      await flushPromises();
    },
    async advanceTime(durationMs) {
      harness.now += durationMs;
      harness.phone.clock.advanceTime(0);
      await flushPromises();
    },
    /** Advances time with a location event after each `periodMs`. */
    async runLocationTask(durationMs, periodMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += periodMs) {
        await harness.advanceTime(periodMs);
        await harness.phone.deliverFixes();
      }
    },
    /** Calls a tracker method and lets the work that it started finish. */
    async runAction(name, ...parameters) {
      await harness.tracker[name](...parameters);
      await flushPromises();
    },
    /** Starts a one-hour plan from Portsmouth to Cowes, or a track-only trip. Returns its id. */
    async startTrip({ mode = "sailPlan", intervalSec = 300, ...overrides } = {}) {
      const request = buildSailPlanRequest({ account: ACCOUNT }, harness.clock.now(), overrides);
      const plan = sailPlanSchema.parse(request);
      await harness.runAction("startTrip", {
        mode,
        intervalSec,
        plan,
        vessel: VESSEL,
        checkedItemIds: [],
      });
      return harness.getState().activeTrip.trip.id;
    },
    async restartApp(phoneState = {}) {
      harness.killApp();
      await launchApp(harness, { ...harness.phone.store.getState(), ...phoneState });
    },
  };
  await launchApp(harness, state);
  return harness;
}

async function launchApp(harness, state) {
  let isKilled = false;
  // A killed process gets no further storage or network results.
  const whileRunning =
    (call) =>
    (...parameters) =>
      isKilled ? new Promise(() => {}) : call(...parameters);
  const storage = Object.fromEntries(
    Object.keys(harness.storage).map((name) => [
      name,
      whileRunning((...parameters) => harness.storage[name](...parameters)),
    ]),
  );
  const auth = createFakeAuth(USER);
  const clock = createAdjustableClock(() => harness.now + harness.clockErrorMs);
  const httpAdapter = whileRunning(harness.network.httpAdapter);
  const phone = createSimulatedPhone({ auth, state, clock, storage, httpAdapter });
  const { tracker, session, clock: serverClock } = createAppServices(phone.services);

  function killApp() {
    isKilled = true;
    clock.stopTimers();
    runningHarnesses.delete(harness);
  }

  Object.assign(harness, { auth, phone, tracker, session, clock: serverClock, killApp });
  runningHarnesses.add(harness);
  await flushPromises();
}
