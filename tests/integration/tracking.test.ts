import { AxiosError, getAdapter } from "axios";

import { getTrip } from "../../api/trips/getTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { createAdjustableClock } from "../../dev/standIns/adjustableClock";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { createSimulatedPhone } from "../../dev/standIns/simulatedPhone";
import { buildFollowerUrl } from "../../domain/trip/followerUrl";
import { sailPlanSchema } from "../../domain/trip/sailPlan";
import { HOUR_MS, MINUTE_MS } from "../../domain/units";
import { checkOverdueTrips } from "../../functions/src/alerts/checkOverdueTrips";
import { readReports } from "../../functions/src/trips/reportChunks";
import { createAppServices } from "../../src/services/appServices";
import { startTestServer } from "../support/testServer";
import { buildFix, flushPromises } from "../support/trackerHarness";
import { buildSailPlanRequest } from "../support/tripRequests";

let server;
let skipper;
let app;

beforeEach(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
});

afterEach(async () => {
  await app.killApp();
  await server.close();
});

function launchApp({ storage = createMemoryStorage(), clockErrorMs = 0, isConnected = true } = {}) {
  const lostResponseUrls = new Set();
  const phone = createSimulatedPhone({
    auth: skipper.auth,
    storage,
    state: { isConnected },
    functionsUrl: server.functionsUrl,
    clock: createAdjustableClock(() => server.clock.now() + clockErrorMs),
    async httpAdapter(config) {
      const response = await getAdapter("fetch")(config);
      if (lostResponseUrls.has(config.url)) throw new AxiosError("The response was lost");
      return response;
    },
  });
  const { tracker, clock } = createAppServices(phone.services);

  async function waitForSync() {
    await flushPromises();
    await tracker.syncNow();
  }

  async function setConnection(isNowConnected) {
    phone.store.setState({ isConnected: isNowConnected });
    await waitForSync();
  }

  app = {
    phone,
    tracker,
    storage,
    lostResponseUrls,
    waitForSync,
    setConnection,
    getStatus: () => tracker.store.getState().activeTrip.status,
    async startPlan(intervalSec = 300) {
      const plan = sailPlanSchema.parse(buildSailPlanRequest(skipper, clock.now()));
      const [vessel] = skipper.account.vessels;
      await tracker.startTrip({ mode: "sailPlan", intervalSec, plan, vessel, checkedItemIds: [] });
      await waitForSync();
      return tracker.store.getState().activeTrip.trip;
    },
    async killApp() {
      phone.clock.stopTimers();
      await setConnection(false);
    },
  };
}

async function checkOverdueAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await checkOverdueTrips(server.dependencies);
}

it("stores a backlog once and in order when responses are lost", async () => {
  launchApp();
  const trip = await app.startPlan(0);
  const times = Array.from({ length: 300 }, (_, index) => trip.startedAt + index * 15_000);
  server.clock.advanceTime(300 * 15_000);
  app.lostResponseUrls.add("postReports");
  await app.phone.deliverFixes(times.map((time) => buildFix(time)));

  app.lostResponseUrls.clear();
  await app.waitForSync();

  const reports = await readReports(server.firestore, trip.id);
  expect(reports.map(([recordedAt]) => recordedAt)).toEqual(times);
});

it("raises no alert for a trip that ends after its registration response was lost", async () => {
  launchApp();
  app.lostResponseUrls.add("registerTrip");
  const trip = await app.startPlan();
  app.lostResponseUrls.clear();

  await app.tracker.endTrip();
  await app.waitForSync();
  await checkOverdueAfter(2 * HOUR_MS);

  expect((await getTrip(skipper.api, trip.id)).trip.status).toBe("ended");
  expect(server.gateway.texts).toEqual([]);
});

it("makes a one-hour plan from a phone that is 2 h slow due one real hour later", async () => {
  launchApp({ clockErrorMs: -2 * HOUR_MS, isConnected: false });
  const trip = await app.startPlan();

  await app.setConnection(true);

  expect((await getTrip(skipper.api, trip.id)).trip.etaAt).toBe(server.clock.now() + HOUR_MS);
});

it("revokes the link of a trip that ended offline before a restart and a new trip", async () => {
  launchApp();
  const { shareToken } = await app.startPlan();
  await app.setConnection(false);
  await app.tracker.endTrip();
  await app.killApp();

  launchApp({ storage: app.storage });
  await app.startPlan();

  const response = await fetch(buildFollowerUrl(server.functionsUrl, shareToken));
  const html = await response.text();
  expect(html).toContain("Trip ended");
  expect(html).not.toMatch(/50\.7\d\d|50°/);
  expect(app.getStatus().kind).toBe("monitored");
});

it("registers a trip that a 409 refused once the other trip is ended", async () => {
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, server.clock.now()));
  launchApp();
  await app.startPlan();
  const refusedStatus = app.getStatus();

  await app.tracker.endRemoteTrip();
  await app.waitForSync();

  expect([refusedStatus.kind, app.getStatus().kind]).toEqual(["rejected", "monitored"]);
});

it("shows the stored push and the deliveries at the next sync after an alert", async () => {
  launchApp();
  const trip = await app.startPlan();
  await checkOverdueAfter(76 * MINUTE_MS);

  await app.waitForSync();

  const { pushMessage } = await getTrip(skipper.api, trip.id);
  expect(app.phone.store.getState().log.map(({ text }) => text)).toContain(pushMessage.body);
  expect(app.getStatus().deliveries).toMatchObject([
    { status: "accepted" },
    { status: "accepted" },
  ]);
});
