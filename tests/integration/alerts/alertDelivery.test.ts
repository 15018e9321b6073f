import * as logger from "firebase-functions/logger";

import { saveContact } from "../../../api/contacts/saveContact";
import { getTrip } from "../../../api/trips/getTrip";
import { MINUTE_MS } from "../../../domain/units";
import { leaseDueTexts } from "../../../functions/src/alerts/leaseDueTexts";
import { markOverdueTrips } from "../../../functions/src/alerts/markOverdueTrips";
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
  jest.clearAllMocks();
  trip = await registerTestTrip(server, skipper);
  server.clock.advanceTime(76 * MINUTE_MS);
});
afterEach(async () => {
  await resetTrips(server, skipper);
  await saveContact(skipper.api, skipper.account.contacts[0]);
});
afterAll(() => server.close());

const listRecipients = () => server.gateway.texts.map(({ to }) => to).sort();

describe("overlapping runs", () => {
  it("text each contact once when they start together", async () => {
    await Promise.all([runCheck(server), runCheck(server)]);

    expect(listRecipients()).toEqual([SAM_MOBILE, PRIYA_MOBILE]);
  });

  it("text each contact once when the second starts during the first's send", async () => {
    const { firstSend, release } = blockTexts(server.gateway);
    const firstRun = runCheck(server);
    await firstSend;

    await runScheduledChecks(server, 1);
    release();
    await firstRun;

    expect(listRecipients()).toEqual([SAM_MOBILE, PRIYA_MOBILE]);
  });
});

describe("after a crash", () => {
  it("between marking and sending, the next run sends the texts", async () => {
    await markOverdueTrips(server.firestore, server.clock.now());

    await runScheduledChecks(server, 1);

    expect(listRecipients()).toEqual([SAM_MOBILE, PRIYA_MOBILE]);
  });

  it("of a run that holds the leases, the texts are sent when those expire", async () => {
    await markOverdueTrips(server.firestore, server.clock.now());
    const rowRefs = await server.firestore.collection("outbox").listDocuments();
    await leaseDueTexts(server.dependencies, trip.id, rowRefs);

    await runScheduledChecks(server, 2);

    expect(listRecipients()).toEqual([SAM_MOBILE, PRIYA_MOBILE]);
  });
});

describe("while the gateway is down", () => {
  it("shows the skipper that each text is pending", async () => {
    refuseTexts(server.gateway);

    await runCheck(server);

    expect((await trip.getTrip()).alertDeliveries).toMatchObject([
      { status: "pending" },
      { status: "pending" },
    ]);
  });

  it("retries until the gateway is up, and then texts each contact once", async () => {
    const outage = refuseTexts(server.gateway);
    await runScheduledChecks(server, 6);

    outage.resume();
    await runScheduledChecks(server, 3);

    expect(listRecipients()).toEqual([SAM_MOBILE, PRIYA_MOBILE]);
  });

  it("retries to the contact's current number", async () => {
    const outage = refuseTexts(server.gateway);
    await runCheck(server);
    await saveContact(skipper.api, { ...skipper.account.contacts[0], mobile: "+447700900001" });

    outage.resume();
    await runScheduledChecks(server, 1);

    expect(listRecipients()).toEqual(["+447700900001", PRIYA_MOBILE]);
  });
});

describe("when the gateway rejects one contact's number", () => {
  beforeEach(() => {
    server.gateway.beforeAccept = jest.fn(async ({ to }) => {
      if (to === SAM_MOBILE) throw createSmtpError(550, "5.1.1 Unknown number");
    });
  });

  it("shows the skipper which text failed and which was accepted", async () => {
    await runCheck(server);

    expect((await trip.getTrip()).alertDeliveries).toMatchObject([
      { name: "Sam Marsh", status: "failed" },
      { name: "Priya Nair", status: "accepted" },
    ]);
  });

  it("does not retry that number", async () => {
    await runScheduledChecks(server, 4);

    expect(server.gateway.beforeAccept).toHaveBeenCalledTimes(2);
  });
});

describe("the push", () => {
  const readPushMessage = async () => (await getTrip(skipper.api, trip.id)).pushMessage;

  it("is returned with the overdue trip", async () => {
    await runCheck(server);

    expect((await readPushMessage()).body).toContain("texting Sam and Priya");
  });

  it("does not stop the texts when it fails", async () => {
    await runCheck(server, { push: { send: () => Promise.reject(new Error("Push is down")) } });

    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
  });

  it("does not delay the texts while it hangs", async () => {
    const firstText = new Promise((resolve) => (server.gateway.beforeAccept = resolve));

    await runCheck(server, { push: { send: () => firstText } });

    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
    // Texts that waited for this push would be sent only after its timeout, which logs a warning.
    expect(logger.warn).not.toHaveBeenCalled();
  });

  it.each([
    ["End", () => trip.endTrip()],
    ["an extension", () => trip.updatePlan({ etaAt: server.clock.now() + MINUTE_MS })],
  ])("is not returned after %s", async (_name, resolveAlert) => {
    await runCheck(server);

    await resolveAlert();

    expect(await readPushMessage()).toBeNull();
  });
});
