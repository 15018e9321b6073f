import { randomUUID } from "node:crypto";

import { saveProfile } from "../../../api/account/saveProfile";
import { saveChecklist } from "../../../api/checklist/saveChecklist";
import { getActiveTrip } from "../../../api/trips/getActiveTrip";
import { registerTrip } from "../../../api/trips/registerTrip";
import { saveVessel } from "../../../api/vessels/saveVessel";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { startTestServer } from "../../support/testServer";
import { registerTestTrip } from "../../support/testTrip";
import { buildSailPlanRequest, buildTrackOnlyRequest } from "../../support/tripRequests";

let server;
let skipper;
let now;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  skipper = await server.createSkipper();
  now = server.clock.now();
});
afterAll(() => server.close());

describe("a new registration", () => {
  it("returns an active trip with the contacts who will be alerted", async () => {
    const { trip } = await registerTrip(skipper.api, buildSailPlanRequest(skipper, now));

    expect(trip).toMatchObject({ status: "active", recipients: skipper.account.contacts });
  });

  it("becomes the user's active trip", async () => {
    const { trip } = await registerTrip(skipper.api, buildTrackOnlyRequest(now));

    expect(await getActiveTrip(skipper.api)).toEqual(trip);
  });

  it("creates two different 128-bit tokens that end in a letter", async () => {
    const trip = await registerTestTrip(server, skipper);

    const { shareToken, contactToken } = await trip.readDocument();
    expect(shareToken).toMatch(/^[\w-]{21}[A-Za-z]$/);
    expect(contactToken).toMatch(/^[\w-]{21}[A-Za-z]$/);
    expect(contactToken).not.toBe(shareToken);
  });

  it("keeps its vessel and checklist when the account's change", async () => {
    const { updatedAt, ...vessel } = skipper.account.vessels[0];
    const trip = await registerTestTrip(server, skipper);

    await saveVessel(skipper.api, { ...vessel, name: "Gannet" });
    await saveChecklist(skipper.api, { items: [] });

    expect(await trip.readDocument()).toMatchObject({
      vessel,
      checklist: skipper.account.checklist,
    });
  });

  it("replaces a future startedAt with the server's time", async () => {
    const { trip } = await registerTrip(skipper.api, buildTrackOnlyRequest(now + 2 * HOUR_MS));

    expect(trip.startedAt).toBe(now);
  });

  it("is refused for an account without a vessel and a contact", async () => {
    const { api } = await server.signUp();
    await saveProfile(api, { name: "Lee", mobile: "+447700900111", assistanceNumber: null });

    const registration = registerTrip(api, buildTrackOnlyRequest(now));

    await expect(registration).rejects.toMatchObject({ code: "registrationIncomplete" });
  });

  it("is refused for a vessel that is not in the account", async () => {
    const registration = registerTestTrip(server, skipper, { vesselId: randomUUID() });

    await expect(registration).rejects.toMatchObject({ code: "vesselNotFound" });
  });

  it("is refused for an ETA more than 30 days ahead", async () => {
    const registration = registerTestTrip(server, skipper, { etaAt: now + 30 * DAY_MS + 1 });

    await expect(registration).rejects.toMatchObject({ code: "etaTooFar" });
  });

  it("succeeds for exactly one of 20 concurrent starts", async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () =>
        registerTrip(skipper.api, buildTrackOnlyRequest(now)).then(
          ({ trip }) => trip.status,
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(["active", ...Array(19).fill("tripAlreadyActive")]);
  });

  it("stores a trip that has already ended beside the active one", async () => {
    const activeTrip = await registerTestTrip(server, skipper);
    const request = buildSailPlanRequest(skipper, now - DAY_MS, { endedAt: now - HOUR_MS });

    const { trip } = await registerTrip(skipper.api, request);

    expect(trip).toMatchObject({ status: "ended", endedAt: now - HOUR_MS, shareToken: null });
    expect(await getActiveTrip(skipper.api)).toMatchObject({ id: activeTrip.id });
  });
});

describe("a repeated registration", () => {
  it("returns the same trip", async () => {
    const request = buildSailPlanRequest(skipper, now);
    const firstResponse = await registerTrip(skipper.api, request);

    expect(await registerTrip(skipper.api, request)).toEqual(firstResponse);
  });

  it("returns the same trip when it overlaps the first", async () => {
    const request = buildSailPlanRequest(skipper, now);

    const responses = await Promise.all([
      registerTrip(skipper.api, request),
      registerTrip(skipper.api, request),
    ]);

    expect(responses[1]).toEqual(responses[0]);
  });

  it("applies an edit made since the first", async () => {
    const trip = await registerTestTrip(server, skipper);
    server.clock.advanceTime(MINUTE_MS);

    await registerTrip(skipper.api, {
      ...trip.request,
      personsOnBoard: 3,
      changedAt: now + MINUTE_MS,
    });

    expect(await trip.readPlanChanges()).toMatchObject([
      { field: "personsOnBoard", newValue: "3" },
    ]);
  });

  it("does not undo a later edit", async () => {
    const trip = await registerTestTrip(server, skipper);
    server.clock.advanceTime(MINUTE_MS);
    await trip.updatePlan({ etaAt: now + 3 * HOUR_MS });

    const response = await registerTrip(skipper.api, trip.request);

    expect(response.trip.etaAt).toBe(now + 3 * HOUR_MS);
  });

  it("does not undo an earlier edit of a field that the phone has not changed", async () => {
    const trip = await registerTestTrip(server, skipper);
    await trip.updatePlan({ etaAt: now + 3 * HOUR_MS });
    server.clock.advanceTime(MINUTE_MS);

    const response = await registerTrip(skipper.api, {
      ...trip.request,
      flagAlpha: true,
      changedAt: now + MINUTE_MS,
      fieldChangedAt: { flagAlpha: now + MINUTE_MS },
    });

    expect(response.trip).toMatchObject({ etaAt: now + 3 * HOUR_MS, flagAlpha: true });
  });

  it("does not reopen an ended trip", async () => {
    const trip = await registerTestTrip(server, skipper);
    await trip.endTrip();

    const response = await registerTrip(skipper.api, trip.request);

    expect(response.trip.status).toBe("ended");
  });
});
