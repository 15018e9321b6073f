import { deleteAccount } from "../../api/account/deleteAccount";
import { endTrip } from "../../api/trips/endTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { encodeReport } from "../../domain/track/reportCodec";
import { HOUR_MS } from "../../domain/units";
import { deleteAccount as handleDeleteAccount } from "../../functions/src/account/deleteAccount";
import { saveProfile as handleSaveProfile } from "../../functions/src/account/profile";
import { checkOverdueTrips } from "../../functions/src/alerts/checkOverdueTrips";
import { PROFILE_REQUEST } from "../support/accountRequests";
import { dumpFirestore } from "../support/dumpFirestore";
import { startTestServer } from "../support/testServer";
import { buildSailPlanRequest } from "../support/tripRequests";

let server, skipper;

beforeEach(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
});
afterEach(() => server.close());

async function startTrip(user) {
  const { trip } = await registerTrip(user.api, buildSailPlanRequest(user, server.clock.now()));
  return trip.id;
}

function endTripWithReport({ api }, tripId) {
  const endedAt = server.clock.now();
  const fix = { lat: 50.766, lon: -1.298, recordedAt: endedAt, accuracyM: 8, speedKn: 0 };
  return endTrip(api, { tripId, endedAt, finalReport: encodeReport(fix) });
}

/** Production accepts a deleted user's token until it expires; the Auth emulator does not. */
function buildDeletedUserContext() {
  const { id, email } = skipper.account.profile;
  return { ...server.dependencies, userId: id, email, now: server.clock.now() };
}

it("deletes every document of the user and none of another user", async () => {
  await endTripWithReport(skipper, await startTrip(skipper));
  const expectedDocuments = await dumpFirestore(server.firestore);
  const deletedUser = await server.createSkipper();
  await endTripWithReport(deletedUser, await startTrip(deletedUser));

  await deleteAccount(deletedUser.api);

  expect(await dumpFirestore(server.firestore)).toEqual(expectedDocuments);
});

it("deletes the login", async () => {
  await deleteAccount(skipper.api);

  const user = server.dependencies.auth.getUser(skipper.account.profile.id);
  await expect(user).rejects.toMatchObject({ code: "auth/user-not-found" });
});

it("succeeds when repeated", async () => {
  await deleteAccount(skipper.api);

  await expect(handleDeleteAccount(buildDeletedUserContext())).resolves.toEqual({});
});

it("keeps an unexpired token from recreating the account", async () => {
  await deleteAccount(skipper.api);

  const response = handleSaveProfile(buildDeletedUserContext(), PROFILE_REQUEST);

  await expect(response).rejects.toMatchObject({ code: "unauthenticated" });
});

it("refuses during a trip", async () => {
  await startTrip(skipper);

  await expect(deleteAccount(skipper.api)).rejects.toMatchObject({ code: "tripInProgress" });
});

describe("after an overdue alert", () => {
  let tripId;

  beforeEach(async () => {
    tripId = await startTrip(skipper);
    await server.clock.advanceTime(2 * HOUR_MS);
    await checkOverdueTrips(server.dependencies);
  });

  it("refuses while a contact's follow-up text is unsent", async () => {
    await endTripWithReport(skipper, tripId);

    await expect(deleteAccount(skipper.api)).rejects.toMatchObject({ code: "followUpPending" });
  });

  it("succeeds once the follow-up texts are sent", async () => {
    await endTripWithReport(skipper, tripId);
    await checkOverdueTrips(server.dependencies);

    await expect(deleteAccount(skipper.api)).resolves.toBeUndefined();
  });
});
