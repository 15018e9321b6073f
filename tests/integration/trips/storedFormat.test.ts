import { getAccount } from "../../../api/account/getAccount";
import { getTripDetail } from "../../../api/history/getTripDetail";
import { listTrips } from "../../../api/history/listTrips";
import { endTrip } from "../../../api/trips/endTrip";
import { getActiveTrip } from "../../../api/trips/getActiveTrip";
import { getTrip } from "../../../api/trips/getTrip";
import { MINUTE_MS } from "../../../domain/units";
import { readPlanChanges } from "../../../functions/src/trips/planChanges";
// Deployed databases hold this format: add a fixture for a new version, and never edit this one.
import fixture from "../../fixtures/firestore.v1.json";
import { runCheck } from "../../support/overdueCheck";
import { listTextKinds, PRIYA_MOBILE, SAM_MOBILE } from "../../support/testGateway";
import { startTestServer } from "../../support/testServer";
import { resetTrips } from "../../support/testTrip";

const FIXTURE_SAVED_AT = Date.parse("2027-06-12T12:16:00Z");
const DELETED_TRIP_ID = "00000000-0000-4000-8000-000000000001";
const ENDED_TRIP_ID = "00000000-0000-4000-8000-000000000002";
/** Sam's alert has been accepted, and Priya's awaits a retry. */
const OVERDUE_TRIP_ID = "00000000-0000-4000-8000-000000000003";

let server;
let skipper;

beforeAll(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
  server.clock.advanceTime(FIXTURE_SAVED_AT + MINUTE_MS - server.clock.now());
});
beforeEach(async () => {
  const json = JSON.stringify(fixture).replaceAll("USER_ID", skipper.account.profile.id);
  const batch = server.firestore.batch();
  for (const [path, data] of Object.entries(JSON.parse(json))) {
    batch.set(server.firestore.doc(path), data);
  }
  await batch.commit();
});
afterEach(() => resetTrips(server, skipper));
afterAll(() => server.close());

describe("a version 1 database", () => {
  it("yields its account", async () => {
    const { formatVersion, profile, ...lists } = fixture["users/USER_ID"];

    expect(await getAccount(skipper.api)).toMatchObject(lists);
  });

  it("yields its active trip", async () => {
    expect(await getActiveTrip(skipper.api)).toMatchObject({
      id: OVERDUE_TRIP_ID,
      status: "overdue",
      latestFix: { lat: 50.759, lon: -1.218 },
    });
  });

  it("yields its plan changes", async () => {
    const planChanges = await readPlanChanges(server.firestore, OVERDUE_TRIP_ID);

    expect(planChanges).toMatchObject([{ field: "personsOnBoard", oldValue: "2", newValue: "3" }]);
  });

  it("lists its ended trip", async () => {
    const { trips } = await listTrips(skipper.api);

    expect(trips).toMatchObject([{ trip: { id: ENDED_TRIP_ID } }]);
  });

  it("yields its ended trip's track", async () => {
    const { reports } = await getTripDetail(skipper.api, ENDED_TRIP_ID);

    expect(reports).toEqual([
      [Date.parse("2027-06-12T10:00:00Z"), 50.78, -1.1, null, null],
      [Date.parse("2027-06-12T11:00:00Z"), 50.79, -1.108, 8, 5.5],
    ]);
  });

  it("keeps its deleted trip deleted", async () => {
    const request = getTrip(skipper.api, DELETED_TRIP_ID);

    await expect(request).rejects.toMatchObject({ code: "tripDeleted" });
  });

  it("has only its pending alert sent", async () => {
    await runCheck(server);

    expect(listTextKinds(server.gateway, PRIYA_MOBILE)).toEqual(["overdue"]);
    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual([]);
  });

  it("has its accepted alert followed up after End", async () => {
    const endedAt = server.clock.now();
    await endTrip(skipper.api, { tripId: OVERDUE_TRIP_ID, endedAt, finalReport: null });

    await runCheck(server);

    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["ended"]);
  });
});
