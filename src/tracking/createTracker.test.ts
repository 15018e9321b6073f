import * as fc from "fast-check";

import { MINUTE_MS, SECOND_MS } from "../../domain/units";
import { FAULTS } from "../../tests/support/faultyNetwork";
import { buildFix, flushPromises, startTracker } from "../../tests/support/trackerHarness";

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 60);

const buildStep = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: buildStep("deliverFix", { delaySec: fc.integer({ min: 15, max: 400 }) }),
  },
  { weight: 3, arbitrary: buildStep("editEta", { minutes: fc.integer({ min: 1, max: 180 }) }) },
  {
    weight: 4,
    arbitrary: buildStep("failRequest", { fault: fc.constantFrom(...Object.keys(FAULTS)) }),
  },
  { weight: 2, arbitrary: buildStep("holdRequest") },
  { weight: 2, arbitrary: buildStep("releaseRequests") },
  { weight: 2, arbitrary: buildStep("startTrip") },
  { weight: 2, arbitrary: buildStep("restartApp", { isInForeground: fc.boolean() }) },
  { weight: 2, arbitrary: buildStep("setConnection", { isConnected: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: buildStep("failStorage", {
      method: fc.constantFrom("getItem", "setItem"),
      callIndex: fc.integer({ min: 0, max: 4 }),
    }),
  },
  buildStep("editPersons", { personsOnBoard: fc.integer({ min: 1, max: 9 }) }),
  buildStep("setFlagAlpha", { flagAlpha: fc.boolean() }),
  buildStep("endTrip"),
);

/** Runs steps on the app, and keeps in `trips` what the skipper was told had been saved. */
function createModel(app) {
  const trips = new Map();
  const workingStorage = { ...app.storage };
  const requestReleasers = [];
  let activeTrip = null;
  let storageErrorCount = 0;

  /** Only a storage error excuses a failed action. */
  async function tryAction(action) {
    const errorCountBefore = storageErrorCount;
    try {
      await action();
    } catch (error) {
      if (storageErrorCount === errorCountBefore) throw error;
    }
  }

  async function changeTrip(method, argument, fields = argument) {
    if (!activeTrip) return;
    await tryAction(async () => {
      await app.tracker[method](argument);
      Object.assign(activeTrip.fields, fields);
      if (method === "endTrip") activeTrip = null;
    });
  }

  const steps = {
    async startTrip() {
      if (activeTrip) return;
      await tryAction(async () => {
        const fields = { etaAt: app.now + 60 * MINUTE_MS, personsOnBoard: 2 };
        const tripId = await app.startTrip({ intervalSec: 0, ...fields });
        activeTrip = { fields: { ...fields, flagAlpha: false, status: "active" }, fixTimes: [] };
        trips.set(tripId, activeTrip);
      });
    },
    async deliverFix({ delaySec }) {
      await app.advanceTime(delaySec * SECOND_MS);
      const errorCountBefore = storageErrorCount;
      void app.tracker.recordFixes([buildFix(app.now)]);
      await flushPromises();
      const isShown = app.getState().activeTrip?.trip.latestFix?.recordedAt === app.now;
      if (isShown || storageErrorCount === errorCountBefore) activeTrip?.fixTimes.push(app.now);
    },
    editEta: ({ minutes }) => changeTrip("editTrip", { etaAt: app.now + minutes * MINUTE_MS }),
    editPersons: ({ personsOnBoard }) => changeTrip("editTrip", { personsOnBoard }),
    setFlagAlpha: ({ flagAlpha }) => changeTrip("setFlagAlpha", flagAlpha, { flagAlpha }),
    endTrip: () => changeTrip("endTrip", undefined, { status: "ended", endedAt: app.now }),
    failRequest: ({ fault }) => app.network.failOnce(null, FAULTS[fault]),
    holdRequest: () => requestReleasers.push(app.network.holdOnce(null)),
    // Requests that were aborted or already released reach the server too, as late duplicates.
    releaseRequests: () => requestReleasers.forEach((releaseRequest) => releaseRequest()),
    setConnection: ({ isConnected }) => app.setPhoneState({ isConnected }),
    restartApp: ({ isInForeground }) => app.restartApp({ isInForeground }),
    failStorage({ method, callIndex }) {
      let callCount = 0;
      app.storage[method] = async (key, value) => {
        if (callCount++ !== callIndex) return workingStorage[method](key, value);
        storageErrorCount += 1;
        throw new Error("Disk I/O error");
      };
    },
  };

  async function runStep(step) {
    await steps[step.kind](step);
    await flushPromises();
  }

  async function removeFaults() {
    Object.assign(app.storage, workingStorage);
    app.network.clearFaults();
    await runStep({ kind: "releaseRequests" });
    await app.setPhoneState({ isConnected: true });
  }

  return { trips, runStep, removeFaults };
}

function expectHonestStatus(app, model) {
  const { trip, status } = app.getState().activeTrip ?? {};
  if (status?.kind !== "monitored") return;
  const { etaAt } = model.trips.get(trip.id).fields;
  expect(status.alert.etaAt).toBe(etaAt);
  expect(app.server.trips.get(trip.id)).toMatchObject({ etaAt, status: "active" });
}

function expectServerToMatch(app, model) {
  for (const [tripId, { fields, fixTimes }] of model.trips) {
    // End overtakes pending edits, which have no effect on an ended trip.
    const { status, endedAt } = fields;
    expect(app.server.trips.get(tripId)).toMatchObject(endedAt ? { status, endedAt } : fields);
    expect(app.server.listReportTimes(tripId)).toEqual(fixTimes);
  }
  expect(app.server.trips.size).toBe(model.trips.size);
  expect(app.getState().endedTrips).toEqual([]);
}

async function checkSteps(steps) {
  const app = await startTracker({ state: { position: null } });
  const model = createModel(app);
  for (const step of steps) {
    await model.runStep(step);
    expectHonestStatus(app, model);
  }
  await model.removeFaults();
  await model.runStep({ kind: "deliverFix", delaySec: 300 });
  await app.advanceTime(15 * SECOND_MS);
  expectServerToMatch(app, model);
  app.killApp();
}

it(
  "delivers every fix, the last plan and End through network faults, storage errors and restarts",
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 70, size: "max" });
    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: RUN_COUNT });
  },
  RUN_COUNT * SECOND_MS,
);
