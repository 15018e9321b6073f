import { getHealth } from "../../../api/alerts/getHealth";
import { MINUTE_MS } from "../../../domain/units";
import { runCheck, runScheduledChecks } from "../../support/overdueCheck";
import { createSmtpError, refuseTexts } from "../../support/testGateway";
import { startTestServer } from "../../support/testServer";
import { registerTestTrip } from "../../support/testTrip";

jest.mock("firebase-functions/logger");

let server;
let skipper;

// Each test starts with a trip that is one minute past its alert time and not yet marked.
beforeEach(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
  await registerTestTrip(server, skipper);
  server.clock.advanceTime(76 * MINUTE_MS);
});
afterEach(() => server.close());

const readHealth = () => getHealth(server.functionsUrl, "fetch");

it("is delayed before the first check", async () => {
  expect(await readHealth()).toBe("delayed");
});

it.each([
  ["healthy", 5 * MINUTE_MS],
  ["delayed", 5 * MINUTE_MS + 1],
])("is %s %i ms after the last check", async (expectedHealth, elapsedMs) => {
  await runCheck(server);

  server.clock.advanceTime(elapsedMs);

  expect(await readHealth()).toBe(expectedHealth);
});

it("is delayed when a text has been retried for more than 5 minutes", async () => {
  refuseTexts(server.gateway);

  await runScheduledChecks(server, 7);

  expect(await readHealth()).toBe("delayed");
});

it("stays healthy when the gateway has rejected a contact's number", async () => {
  server.gateway.beforeAccept = () => Promise.reject(createSmtpError(550, "5.1.1 Unknown number"));

  await runScheduledChecks(server, 7);

  expect(await readHealth()).toBe("healthy");
});
