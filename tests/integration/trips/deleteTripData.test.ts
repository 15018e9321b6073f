import { HOUR_MS } from "../../../domain/units";
import { markOverdueTrips } from "../../../functions/src/alerts/markOverdueTrips";
import { deleteTripData, deleteUserTripData } from "../../../functions/src/trips/deleteTripData";
import { dumpFirestore } from "../../support/dumpFirestore";
import { startTestServer } from "../../support/testServer";
import { buildReport, registerTestTrip } from "../../support/testTrip";

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

async function createOverdueTrip(skipper) {
  const trip = await registerTestTrip(server, skipper);
  await trip.postReports([buildReport(server.clock.now())]);
  await trip.updatePlan({ personsOnBoard: 3 });
  await markOverdueTrips(server.firestore, server.clock.now() + 2 * HOUR_MS);
  return trip;
}

it("deletes a trip with its reports and plan changes", async () => {
  const trip = await createOverdueTrip(await server.createSkipper());

  await deleteTripData(server.firestore, trip.id);

  const paths = Object.keys(await dumpFirestore(server.firestore));
  expect(paths.filter((path) => path.startsWith("trips/"))).toEqual([]);
});

it("deletes all of one user's trip data and none of another's", async () => {
  await createOverdueTrip(await server.createSkipper());
  const skipper = await server.createSkipper();
  const userId = skipper.account.profile.id;
  const expectedDocuments = await dumpFirestore(server.firestore);
  await createOverdueTrip(skipper);
  await server.firestore.collection("deletedTrips").add({ userId });

  await deleteUserTripData(server.firestore, userId);

  expect(await dumpFirestore(server.firestore)).toEqual(expectedDocuments);
});
