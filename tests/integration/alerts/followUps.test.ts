import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { leaseDueTexts } from "../../../functions/src/alerts/leaseDueTexts";
import { markOverdueTrips } from "../../../functions/src/alerts/markOverdueTrips";
import { deleteTripData } from "../../../functions/src/trips/deleteTripData";
import { runCheck, runScheduledChecks } from "../../support/overdueCheck";
import {
  blockTexts,
  createSmtpError,
  listTextKinds,
  PRIYA_MOBILE,
  refuseTexts,
  SAM_MOBILE,
} from "../../support/testGateway";
import { startTestServer } from "../../support/testServer";
import { registerTestTrip, resetTrips } from "../../support/testTrip";

jest.mock("firebase-functions/logger");

let server;
let skipper;
let trip;

beforeAll(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
});
// Each test starts with a trip that is one minute past its alert time and not yet marked.
beforeEach(async () => {
  trip = await registerTestTrip(server, skipper);
  server.clock.advanceTime(76 * MINUTE_MS);
});
afterEach(() => resetTrips(server, skipper));
afterAll(() => server.close());

const listSamTextKinds = () => listTextKinds(server.gateway, SAM_MOBILE);

describe("End", () => {
  it("between the check's query and its marking prevents the alert", async () => {
    const { firestore } = server;
    jest.spyOn(firestore, "runTransaction").mockImplementationOnce(async (markTrip) => {
      await trip.endTrip();
      return firestore.runTransaction(markTrip);
    });

    await runCheck(server);

    expect((await trip.getTrip()).status).toBe("ended");
    expect(server.gateway.texts).toEqual([]);
  });

  it("between marking and sending cancels the alert", async () => {
    await markOverdueTrips(server.firestore, server.clock.now());

    await trip.endTrip();
    await runScheduledChecks(server, 2);

    expect(server.gateway.texts).toEqual([]);
  });

  it("concurrent with the check leaves no alert without its follow-up", async () => {
    await Promise.all([runCheck(server), trip.endTrip()]);
    await runScheduledChecks(server, 1);

    expect((await trip.getTrip()).status).toBe("ended");
    expect([[], ["overdue", "ended"]]).toContainEqual(listSamTextKinds());
  });

  it("during a send is followed up only after that send settles", async () => {
    const { firstSend, release } = blockTexts(server.gateway);
    const sendingRun = runCheck(server);
    await firstSend;

    await trip.endTrip();
    await runScheduledChecks(server, 1);
    release();
    await sendingRun;
    await runScheduledChecks(server, 1);

    expect(listSamTextKinds()).toEqual(["overdue", "ended"]);
  });

  it("while the gateway is down cancels the alert and needs no follow-up", async () => {
    const outage = refuseTexts(server.gateway);
    await runCheck(server);

    await trip.endTrip();
    outage.resume();
    await runScheduledChecks(server, 3);

    expect(server.gateway.texts).toEqual([]);
  });

  it("is followed up when a crash lost the outcome of the alert's send", async () => {
    await markOverdueTrips(server.firestore, server.clock.now());
    const rowRefs = await server.firestore.collection("outbox").listDocuments();
    await leaseDueTexts(server.dependencies, trip.id, rowRefs);

    await trip.endTrip();
    await runScheduledChecks(server, 2);

    expect(listSamTextKinds()).toEqual(["ended"]);
  });

  it("is followed up only to the contact whose alert went out", async () => {
    server.gateway.beforeAccept = async ({ to, text }) => {
      if (to === PRIYA_MOBILE && text.includes("is overdue")) throw createSmtpError(451, "Busy");
    };
    await runCheck(server);

    await trip.endTrip();
    await runScheduledChecks(server, 2);

    expect(listSamTextKinds()).toEqual(["overdue", "ended"]);
    expect(listTextKinds(server.gateway, PRIYA_MOBILE)).toEqual([]);
  });

  it("is followed up after an outage, although the trip has been deleted", async () => {
    await runCheck(server);
    const outage = refuseTexts(server.gateway);

    await trip.endTrip();
    await runScheduledChecks(server, 1);
    await deleteTripData(server.firestore, trip.id);
    outage.resume();
    await runScheduledChecks(server, 1);

    expect(listSamTextKinds()).toEqual(["overdue", "ended"]);
  });

  it("leaves no outbox row once it has been followed up", async () => {
    await runCheck(server);

    await trip.endTrip();
    await runScheduledChecks(server, 1);

    expect(await server.firestore.collection("outbox").listDocuments()).toEqual([]);
  });
});

describe("after an alert", () => {
  const extendByOneHour = () => trip.updatePlan({ etaAt: server.clock.now() + HOUR_MS });

  beforeEach(() => runCheck(server));

  it("an extension makes the trip active again", async () => {
    const response = await extendByOneHour();

    expect(response.trip).toMatchObject({ status: "active", alertDeliveries: [] });
  });

  it("an extension is followed up, and missing the new ETA raises another alert", async () => {
    await extendByOneHour();
    await runCheck(server);
    server.clock.advanceTime(75 * MINUTE_MS);
    await runScheduledChecks(server, 2);

    expect(listSamTextKinds()).toEqual(["overdue", "newEta", "overdue"]);
  });

  it("an extension and End within one minute give one follow-up, for the End", async () => {
    await extendByOneHour();
    await trip.endTrip();
    await runScheduledChecks(server, 2);

    expect(listSamTextKinds()).toEqual(["overdue", "ended"]);
  });

  it("a follow-up that is still unsent at the next alert is dropped", async () => {
    await extendByOneHour();
    server.clock.advanceTime(75 * MINUTE_MS);
    await runScheduledChecks(server, 2);

    expect(listSamTextKinds()).toEqual(["overdue", "overdue"]);
  });

  it("a late edit whose ETA is also overdue is stored without another text", async () => {
    const { startedAt, etaAt } = trip.request;
    server.clock.advanceTime(HOUR_MS);

    await trip.updatePlan({ etaAt: etaAt + 30 * MINUTE_MS }, startedAt + MINUTE_MS);
    await runScheduledChecks(server, 2);

    expect(await trip.getTrip()).toMatchObject({
      status: "overdue",
      etaAt: etaAt + 30 * MINUTE_MS,
    });
    expect(listSamTextKinds()).toEqual(["overdue"]);
  });

  it("an edit that keeps the ETA leaves the trip overdue", async () => {
    const response = await trip.updatePlan({ personsOnBoard: 3 });

    expect(response.trip.status).toBe("overdue");
  });
});
