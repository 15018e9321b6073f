import { getActiveTrip } from "../../../api/trips/getActiveTrip";
import { registerTrip } from "../../../api/trips/registerTrip";
import { updatePlan } from "../../../api/trips/updatePlan";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { startTestServer } from "../../support/testServer";
import { buildReport, registerTestTrip } from "../../support/testTrip";
import { buildTrackOnlyRequest } from "../../support/tripRequests";

let server;
let skipper;
let trip;
let startedAt;

beforeAll(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
});
beforeEach(async () => {
  startedAt = server.clock.now();
  trip = await registerTestTrip(server, skipper);
  server.clock.advanceTime(30 * MINUTE_MS);
});
afterEach(() => trip.endTrip());
afterAll(() => server.close());

describe("updatePlan", () => {
  it("logs a PlanChange for each plan field that changed", async () => {
    await trip.updatePlan({
      personsOnBoard: 3,
      destination: trip.request.destination,
      intervalSec: 0,
    });

    expect(await trip.readPlanChanges()).toMatchObject([
      { field: "personsOnBoard", oldValue: "2", newValue: "3", changedAt: server.clock.now() },
    ]);
  });

  it("logs nothing more for a repeated request", async () => {
    await trip.updatePlan({ personsOnBoard: 3 });

    await trip.updatePlan({ personsOnBoard: 3 });

    expect(await trip.readPlanChanges()).toMatchObject([{ oldValue: "2", newValue: "3" }]);
  });

  it("applies only those fields of a delayed edit that no later edit has set", async () => {
    await trip.updatePlan({ personsOnBoard: 4 });

    await trip.updatePlan({ personsOnBoard: 3, intervalSec: 1800 }, startedAt + MINUTE_MS);

    expect(await trip.getTrip()).toMatchObject({ personsOnBoard: 4, intervalSec: 1800 });
  });

  it("applies an edit that follows one dated far in the future", async () => {
    await trip.updatePlan({ personsOnBoard: 3 }, startedAt + DAY_MS);
    server.clock.advanceTime(MINUTE_MS);

    await trip.updatePlan({ personsOnBoard: 4 });

    expect((await trip.getTrip()).personsOnBoard).toBe(4);
  });

  it("ignores the retry of an edit dated far in the future", async () => {
    await trip.updatePlan({ personsOnBoard: 3 }, startedAt + DAY_MS);
    server.clock.advanceTime(MINUTE_MS);
    await trip.updatePlan({ personsOnBoard: 4 });
    server.clock.advanceTime(MINUTE_MS);

    await trip.updatePlan({ personsOnBoard: 3 }, startedAt + DAY_MS);

    expect((await trip.getTrip()).personsOnBoard).toBe(4);
  });

  it("refuses an ETA that is not after the time of the edit", async () => {
    const update = trip.updatePlan({ etaAt: server.clock.now() });

    await expect(update).rejects.toThrow("must be after changedAt");
  });

  it("refuses an ETA more than 30 days ahead", async () => {
    const update = trip.updatePlan({ etaAt: startedAt + 31 * DAY_MS });

    await expect(update).rejects.toMatchObject({ code: "etaTooFar" });
  });

  it("refuses an ETA for a track-only trip", async () => {
    const { api } = await server.createSkipper();
    const request = buildTrackOnlyRequest(startedAt);
    await registerTrip(api, request);
    const edit = { etaAt: startedAt + HOUR_MS };

    const update = updatePlan(api, { tripId: request.id, changedAt: startedAt, edit });

    await expect(update).rejects.toThrow("edit.etaAt does not apply to a track-only trip");
  });
});

describe("setFlagAlpha", () => {
  it("accepts the flag without any position", async () => {
    await trip.setFlagAlpha(true);

    expect(await trip.readDocument()).toMatchObject({ flagAlpha: true, flagAlphaFix: null });
  });

  it("records the last known position when the request's is invalid", async () => {
    await trip.postReports([buildReport(startedAt, 50.7)]);

    await trip.setFlagAlpha(true, { position: buildReport(server.clock.now(), 91) });

    expect((await trip.readDocument()).flagAlphaFix.lat).toBe(50.7);
  });

  it("makes the request's position the latest", async () => {
    await trip.setFlagAlpha(true, { position: buildReport(server.clock.now(), 50.8) });

    expect((await trip.getTrip()).latestFix.lat).toBe(50.8);
  });

  it("ignores a delayed request that a later one has superseded", async () => {
    await trip.setFlagAlpha(false);

    await trip.setFlagAlpha(true, { changedAt: startedAt + MINUTE_MS });

    expect((await trip.getTrip()).flagAlpha).toBe(false);
  });
});

describe("endTrip", () => {
  it("revokes both tokens", async () => {
    await trip.endTrip();

    expect(await trip.readDocument()).toMatchObject({ shareToken: null, contactToken: null });
  });

  it("leaves the user without an active trip", async () => {
    await trip.endTrip();

    expect(await getActiveTrip(skipper.api)).toBeNull();
  });

  it("stores the final report", async () => {
    const finalReport = buildReport(server.clock.now());

    await trip.endTrip({ finalReport });

    expect(await trip.readReports()).toEqual([finalReport]);
  });

  it("ends the trip although its final report is invalid", async () => {
    const response = await trip.endTrip({ finalReport: "no fix" });

    expect(response.trip).toMatchObject({ status: "ended", endedAt: server.clock.now() });
  });

  it("moves an endedAt that precedes the start to the start", async () => {
    const response = await trip.endTrip({ endedAt: startedAt - HOUR_MS });

    expect(response.trip.endedAt).toBe(startedAt);
  });

  it("leaves the next trip active when it is repeated", async () => {
    const previousTrip = trip;
    await previousTrip.endTrip();
    trip = await registerTestTrip(server, skipper);

    await previousTrip.endTrip();

    expect(await getActiveTrip(skipper.api)).toMatchObject({ id: trip.id });
  });
});

it.each([
  ["updatePlan", () => trip.updatePlan({ personsOnBoard: 9 })],
  ["setFlagAlpha", () => trip.setFlagAlpha(true)],
  ["endTrip", () => trip.endTrip()],
])("%s returns an ended trip unchanged", async (_endpoint, sendMutation) => {
  const endResponse = await trip.endTrip();
  server.clock.advanceTime(MINUTE_MS);

  expect(await sendMutation()).toEqual(endResponse);
});
