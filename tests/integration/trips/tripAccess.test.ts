import { randomUUID } from "node:crypto";

import axios from "axios";

import { startTestServer } from "../../support/testServer";
import { buildReport, registerTestTrip } from "../../support/testTrip";

const MUTATIONS = ["registerTrip", "postReports", "updatePlan", "setFlagAlpha", "endTrip"];
const TRIP_ENDPOINTS = [...MUTATIONS, "getTrip"];

let server;
let owner;
let otherUser;
let trip;

beforeAll(async () => {
  server = await startTestServer();
  [owner, otherUser] = await Promise.all([server.createSkipper(), server.createSkipper()]);
  trip = await registerTestTrip(server, owner);
});
afterAll(() => server.close());

function buildValidInput(endpoint, tripId) {
  const now = server.clock.now();
  return {
    registerTrip: { ...trip.request, id: tripId, endedAt: now },
    postReports: { tripId, reports: [buildReport(now)], batteryPercent: 50 },
    updatePlan: { tripId, changedAt: now, edit: { personsOnBoard: 9 } },
    setFlagAlpha: { tripId, changedAt: now, flagAlpha: true, position: null },
    endTrip: { tripId, endedAt: now, finalReport: null },
    getTrip: { tripId },
    getActiveTrip: {},
  }[endpoint];
}

/** Bypasses the API client, whose schemas would hide any extra field of the response. */
async function sendRequest(user, endpoint, { tripId = trip.id, extraFields = {} } = {}) {
  const input = { ...buildValidInput(endpoint, tripId), ...extraFields };
  const { status, data } = await axios(`${server.functionsUrl}/${endpoint}`, {
    ...(MUTATIONS.includes(endpoint) ? { method: "POST", data: input } : { params: input }),
    headers: user ? { Authorization: `Bearer ${await user.auth.getIdToken(false)}` } : {},
    adapter: "fetch",
    validateStatus: null,
  });
  return { status, code: data.error?.code, data: data.data };
}

it.each([...TRIP_ENDPOINTS, "getActiveTrip"])(
  "%s refuses a request without a token",
  async (endpoint) => {
    const response = await sendRequest(null, endpoint);

    expect(response).toEqual({ status: 401, code: "unauthenticated" });
  },
);

it.each(TRIP_ENDPOINTS)("%s refuses another user and changes nothing", async (endpoint) => {
  const documentBefore = await trip.readDocument();

  const response = await sendRequest(otherUser, endpoint);

  expect(response).toEqual({ status: 403, code: "forbidden" });
  expect(await trip.readDocument()).toEqual(documentBefore);
});

it("getActiveTrip does not return another user's trip", async () => {
  const response = await sendRequest(otherUser, "getActiveTrip");

  expect(response.data).toEqual({ trip: null });
});

describe.each(MUTATIONS)("%s", (endpoint) => {
  it.each([
    { status: "ended" },
    { userId: "another-user" },
    { shareToken: "chosen" },
    { contactToken: "chosen" },
    { recipients: [] },
  ])("refuses the server-only field %j", async (extraFields) => {
    const response = await sendRequest(owner, endpoint, { extraFields });

    expect(response).toEqual({ status: 400, code: "invalidRequest" });
  });
});

it("updatePlan refuses a server-only field inside the edit", async () => {
  const extraFields = { edit: { status: "ended" } };

  const response = await sendRequest(owner, "updatePlan", { extraFields });

  expect(response).toEqual({ status: 400, code: "invalidRequest" });
});

it.each(["getTrip", "getActiveTrip"])("%s withholds the contact token", async (endpoint) => {
  const { shareToken, contactToken } = await trip.readDocument();

  const { data } = await sendRequest(owner, endpoint);

  expect(data.trip.shareToken).toBe(shareToken);
  expect(JSON.stringify(data)).not.toContain(contactToken);
});

it.each(["postReports", "updatePlan", "setFlagAlpha", "endTrip", "getTrip"])(
  "%s refuses a trip that is not registered",
  async (endpoint) => {
    const response = await sendRequest(owner, endpoint, { tripId: randomUUID() });

    expect(response).toEqual({ status: 404, code: "tripNotFound" });
  },
);

it.each(TRIP_ENDPOINTS)("%s refuses a deleted trip", async (endpoint) => {
  const tripId = randomUUID();
  await server.firestore.doc(`deletedTrips/${tripId}`).set({ userId: owner.account.profile.id });

  const response = await sendRequest(owner, endpoint, { tripId });

  expect(response).toEqual({ status: 410, code: "tripDeleted" });
});
