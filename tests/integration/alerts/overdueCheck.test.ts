import { randomUUID } from "node:crypto";

import { getHealth } from "../../../api/alerts/getHealth";
import { registerTrip } from "../../../api/trips/registerTrip";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { createAlertFunctions } from "../../../functions/src/alerts/createAlertFunctions";
import { runCheck, runScheduledChecks } from "../../support/overdueCheck";
import { listTextKinds, PRIYA_MOBILE, SAM_MOBILE } from "../../support/testGateway";
import { startTestServer } from "../../support/testServer";
import { buildReport, registerTestTrip } from "../../support/testTrip";
import { buildSailPlanRequest, buildTrackOnlyRequest } from "../../support/tripRequests";

jest.mock("firebase-functions/logger");

let server;
let skipper;
let startedAt;

beforeEach(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
  startedAt = server.clock.now();
});
afterEach(() => server.close());

it.each([
  ["active", 0, 0],
  ["overdue", 1, 2],
])("leaves a trip %s at %i ms past its ETA plus 15 minutes", async (status, delayMs, textCount) => {
  const trip = await registerTestTrip(server, skipper);
  server.clock.advanceTime(75 * MINUTE_MS + delayMs);

  await runCheck(server);

  expect((await trip.getTrip()).status).toBe(status);
  expect(server.gateway.texts).toHaveLength(textCount);
});

it("texts each contact once, however often it runs", async () => {
  await registerTestTrip(server, skipper);
  server.clock.advanceTime(75 * MINUTE_MS);

  await runScheduledChecks(server, 5);

  expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
  expect(listTextKinds(server.gateway, PRIYA_MOBILE)).toEqual(["overdue"]);
});

it("sends the latest position and the contact link from the scheduled function", async () => {
  const trip = await registerTestTrip(server, skipper);
  await trip.postReports([buildReport(startedAt)]);
  const { contactToken } = await trip.readDocument();
  server.clock.advanceTime(76 * MINUTE_MS);

  await createAlertFunctions(server.dependencies).checkOverdueTrips.run({});

  const [{ text }] = server.gateway.texts;
  expect(text).toContain("50.76000, -1.30000 at 11:00 BST, 1 h 16 min ago");
  expect(text).toContain(`${server.functionsUrl}/followerPage/${contactToken}`);
});

it("never marks a track-only trip", async () => {
  const request = buildTrackOnlyRequest(startedAt);
  await registerTrip(skipper.api, request);
  server.clock.advanceTime(40 * DAY_MS);

  await runCheck(server);

  expect((await server.firestore.doc(`trips/${request.id}`).get()).get("status")).toBe("active");
});

it("alerts for a plan whose registration arrives after its alert time", async () => {
  server.clock.advanceTime(3 * HOUR_MS);
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, startedAt));

  await runCheck(server);

  expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
});

it("raises no alert for a plan that ended before it could be registered", async () => {
  const endedAt = startedAt + HOUR_MS;
  server.clock.advanceTime(3 * HOUR_MS);
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, startedAt, { endedAt }));

  await runCheck(server);

  expect(server.gateway.texts).toEqual([]);
});

it.each([
  ["End", (now) => ({ endedAt: now })],
  ["extension", (now) => ({ etaAt: now + 3 * HOUR_MS, changedAt: now })],
])(
  "raises no alert after a repeated registration that carries an %s",
  async (_name, buildChange) => {
    const trip = await registerTestTrip(server, skipper);
    server.clock.advanceTime(HOUR_MS);
    await registerTrip(skipper.api, { ...trip.request, ...buildChange(server.clock.now()) });
    server.clock.advanceTime(HOUR_MS);

    await runCheck(server);

    expect(server.gateway.texts).toEqual([]);
  },
);

describe("with a full page of due trips that cannot be marked", () => {
  beforeEach(async () => {
    const batch = server.firestore.batch();
    const corruptTrip = { mode: "sailPlan", status: "active", etaAt: startedAt - DAY_MS };
    for (let index = 0; index < 100; index += 1) {
      batch.set(server.firestore.doc(`trips/${randomUUID()}`), corruptTrip);
    }
    await batch.commit();
  });

  it("alerts for the trip on the next page", async () => {
    await registerTestTrip(server, skipper);
    server.clock.advanceTime(76 * MINUTE_MS);

    await runCheck(server);

    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
  });

  it("reports that alerts are delayed", async () => {
    await runCheck(server);

    expect(await getHealth(server.functionsUrl, "fetch")).toBe("delayed");
  });
});
