import { deleteTrip } from "../../api/history/deleteTrip";
import { getTripDetail } from "../../api/history/getTripDetail";
import { listTrips } from "../../api/history/listTrips";
import { endTrip } from "../../api/trips/endTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { updatePlan } from "../../api/trips/updatePlan";
import { uploadTrack } from "../../dev/seed/uploadTrack";
import { encodeReport } from "../../domain/track/reportCodec";
import { DAY_MS, HOUR_MS } from "../../domain/units";
import { checkOverdueTrips } from "../../functions/src/alerts/checkOverdueTrips";
import { getTripsRef } from "../../functions/src/trips/tripDocument";
import { buildStraightTrack, createPastTrip } from "../support/pastTrips";
import { startTestServer } from "../support/testServer";

const startAt = Date.parse("2027-06-10T10:00:00Z");
const fixes = buildStraightTrack({ fixCount: 241, startAt });

let server;
let skipper;
let otherSkipper;

beforeAll(async () => {
  server = await startTestServer();
  otherSkipper = await server.createSkipper();
});
beforeEach(async () => {
  skipper = await server.createSkipper();
});
afterAll(() => server.close());

const getTripRef = (tripId) => getTripsRef(server.firestore).doc(tripId);
const listIds = ({ trips }) => trips.map(({ trip }) => trip.id);
const createActiveTrip = () => createPastTrip(skipper, startAt, { endedAt: null, fixes });
const endActiveTrip = (tripId) =>
  endTrip(skipper.api, { tripId, endedAt: server.clock.now(), finalReport: null });

async function createEditedTrip() {
  const { id } = await createActiveTrip();
  await updatePlan(skipper.api, {
    tripId: id,
    changedAt: startAt + 1,
    edit: { personsOnBoard: 3 },
  });
  await endActiveTrip(id);
  return id;
}

describe("listTrips", () => {
  it("lists ended trips, newest first", async () => {
    const older = await createPastTrip(skipper, startAt - DAY_MS);
    const newer = await createPastTrip(skipper, startAt - 2 * HOUR_MS);
    await createActiveTrip();

    expect(listIds(await listTrips(skipper.api))).toEqual([newer.id, older.id]);
  });

  it("does not list another user's trips", async () => {
    await createPastTrip(skipper, startAt);

    expect(await listTrips(otherSkipper.api)).toEqual({ trips: [], nextCursor: null });
  });

  it("pages through trips with equal startedAt without a gap or a duplicate", async () => {
    const trips = await Promise.all(
      Array.from({ length: 27 }, () => createPastTrip(skipper, startAt)),
    );

    const firstPage = await listTrips(skipper.api);
    const lastPage = await listTrips(skipper.api, firstPage.nextCursor);

    expect([...listIds(firstPage), ...listIds(lastPage)].sort()).toEqual(
      trips.map(({ id }) => id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it("refuses a malformed cursor", async () => {
    await expect(listTrips(skipper.api, `${startAt}_a/b`)).rejects.toMatchObject({
      code: "invalidRequest",
    });
  });

  it("includes a backlog that arrived after the trip was listed", async () => {
    const { id } = await createPastTrip(skipper, startAt, { fixes: fixes.slice(0, 100) });
    await listTrips(skipper.api);
    await uploadTrack(skipper.api, id, fixes.slice(100));

    const { trips } = await listTrips(skipper.api);

    expect(trips[0].summary.distanceNm).toBeCloseTo(6, 1);
  });

  it("does not read an unchanged track again", async () => {
    const { id } = await createPastTrip(skipper, startAt, { fixes });
    await listTrips(skipper.api);
    const chunkRefs = await getTripRef(id).collection("reportChunks").listDocuments();
    await Promise.all(chunkRefs.map((chunkRef) => chunkRef.delete()));

    const { trips } = await listTrips(skipper.api);

    expect(trips[0].summary.distanceNm).toBeCloseTo(6, 1);
  });

  it("marks a trip that went overdue", async () => {
    const { id } = await createActiveTrip();
    await checkOverdueTrips(server.dependencies);
    await endActiveTrip(id);

    expect((await listTrips(skipper.api)).trips[0].wasOverdue).toBe(true);
  });
});

describe("getTripDetail", () => {
  it("returns the reports of an active trip", async () => {
    const { id } = await createActiveTrip();

    expect((await getTripDetail(skipper.api, id)).reports).toEqual(fixes.map(encodeReport));
  });

  it("returns the plan changes", async () => {
    const { planChanges } = await getTripDetail(skipper.api, await createEditedTrip());

    expect(planChanges).toMatchObject([{ field: "personsOnBoard", oldValue: "2", newValue: "3" }]);
  });

  it("returns the checklist as it was ticked", async () => {
    const { id } = await createPastTrip(skipper, startAt, {
      checkedItemIds: [skipper.account.checklist[1].id],
    });

    const { checklist } = await getTripDetail(skipper.api, id);

    expect(checklist.map(({ isChecked }) => isChecked)).toEqual([false, true, false, false]);
  });

  it("refuses another user's token", async () => {
    const { id } = await createPastTrip(skipper, startAt);

    await expect(getTripDetail(otherSkipper.api, id)).rejects.toMatchObject({ code: "forbidden" });
  });
});

describe("deleteTrip", () => {
  it("removes the trip, its reports and its plan changes", async () => {
    const tripId = await createEditedTrip();

    await deleteTrip(skipper.api, tripId);

    expect((await getTripRef(tripId).get()).exists).toBe(false);
    expect(await getTripRef(tripId).listCollections()).toEqual([]);
  });

  it("refuses an active trip", async () => {
    const { id } = await createActiveTrip();

    await expect(deleteTrip(skipper.api, id)).rejects.toMatchObject({ code: "tripInProgress" });
  });

  it("refuses another user's token and keeps the trip", async () => {
    const { id } = await createPastTrip(skipper, startAt);

    await expect(deleteTrip(otherSkipper.api, id)).rejects.toMatchObject({ code: "forbidden" });
    expect(listIds(await listTrips(skipper.api))).toEqual([id]);
  });

  describe("after a deletion", () => {
    let registration;

    beforeEach(async () => {
      registration = await createPastTrip(skipper, startAt);
      await deleteTrip(skipper.api, registration.id);
    });

    it("accepts the same request again", async () => {
      await expect(deleteTrip(skipper.api, registration.id)).resolves.toBeUndefined();
    });

    it("refuses a late upload", async () => {
      await expect(uploadTrack(skipper.api, registration.id, fixes)).rejects.toMatchObject({
        code: "tripDeleted",
      });
    });

    it("refuses a late registration", async () => {
      await expect(registerTrip(skipper.api, registration)).rejects.toMatchObject({
        code: "tripDeleted",
      });
    });
  });
});
