import { registerTrip } from "../../../api/trips/registerTrip";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { getAlertCounterRef } from "../../../functions/src/alerts/alertCounter";
import { runCheck } from "../../support/overdueCheck";
import { listTextKinds, SAM_MOBILE } from "../../support/testGateway";
import { startTestServer } from "../../support/testServer";
import { registerTestTrip, resetTrips } from "../../support/testTrip";
import { buildTrackOnlyRequest } from "../../support/tripRequests";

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

describe("the daily alert limit", () => {
  const extendByOneHour = () => trip.updatePlan({ etaAt: server.clock.now() + HOUR_MS });

  async function raiseAlertNumber(alertNumber) {
    const alertTimes = Array(alertNumber - 1).fill(server.clock.now());
    await getAlertCounterRef(server.firestore, skipper.account.profile.id).set({ alertTimes });
    await runCheck(server);
  }

  it("allows an extension after the ninth alert", async () => {
    await raiseAlertNumber(9);

    expect((await extendByOneHour()).trip.status).toBe("active");
  });

  it("refuses an extension after the tenth alert", async () => {
    await raiseAlertNumber(10);

    await expect(extendByOneHour()).rejects.toMatchObject({ code: "alertLimitReached" });
  });

  it("never drops the alert of an acknowledged plan", async () => {
    await raiseAlertNumber(11);

    expect(listTextKinds(server.gateway, SAM_MOBILE)).toEqual(["overdue"]);
  });

  describe("once the trip of the tenth alert has ended", () => {
    beforeEach(async () => {
      await raiseAlertNumber(10);
      await trip.endTrip();
    });

    it("refuses a new plan", async () => {
      const registration = registerTestTrip(server, skipper);

      await expect(registration).rejects.toMatchObject({ code: "alertLimitReached" });
    });

    it("allows a new plan 24 hours later", async () => {
      server.clock.advanceTime(DAY_MS);

      const nextTrip = await registerTestTrip(server, skipper);

      expect((await nextTrip.getTrip()).status).toBe("active");
    });

    it("allows a plan that has already ended", async () => {
      const nextTrip = await registerTestTrip(server, skipper, { endedAt: server.clock.now() });

      expect((await nextTrip.getTrip()).status).toBe("ended");
    });

    it("allows a track-only trip", async () => {
      const response = await registerTrip(skipper.api, buildTrackOnlyRequest(server.clock.now()));

      expect(response.trip.status).toBe("active");
    });
  });
});
