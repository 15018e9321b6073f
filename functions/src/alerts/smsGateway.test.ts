import { SMTPServer } from "smtp-server";

import { createSmsGateway } from "./smsGateway";
import { createSmtpError } from "../../../tests/support/testGateway";

jest.mock("firebase-functions/logger");

let smtpServer;
let gateway;

beforeEach(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
  });
  await new Promise((resolve) => smtpServer.listen(0, "127.0.0.1", resolve));
  const smtpUrl = new URL(`smtp://127.0.0.1:${smtpServer.server.address().port}`);
  Object.assign(smtpUrl, { username: "shoreward", password: "test" });
  const settings = {
    smtpUrl: smtpUrl.href,
    fromAddress: "alerts@shoreward.test",
    addressTemplate: "00{number}@sms.test",
    subject: "",
  };
  gateway = createSmsGateway(settings, 1);
});
afterEach(() => {
  gateway.close();
  return closeSmtpServer();
});

const closeSmtpServer = () => new Promise((resolve) => smtpServer.close(resolve));
const sendText = () => gateway.sendText("+447700900456", "Test");

it("addresses the text by the template", async () => {
  smtpServer.onRcptTo = jest.fn((_address, _session, callback) => callback());

  expect(await sendText()).toBe("accepted");
  expect(smtpServer.onRcptTo.mock.calls[0][0].address).toBe("00447700900456@sms.test");
});

it.each([
  ["recipientRejected", "onRcptTo", 550, "No such number"],
  ["notSent", "onRcptTo", 450, "Mailbox busy"],
  ["notSent", "onRcptTo", 550, "5.7.1 Relaying denied"],
  ["notSent", "onMailFrom", 550, "5.1.1 Unknown sender"],
  ["notSent", "onAuth", 535, "Wrong password"],
])("returns %s when %s answers %i %s", async (outcome, handlerName, responseCode, message) => {
  smtpServer[handlerName] = (_input, _session, callback) =>
    callback(createSmtpError(responseCode, message));

  expect(await sendText()).toBe(outcome);
});

it.each([
  ["recipientRejected", "5.1.1 Unknown number"],
  ["notSent", "Out of credit"],
])("returns %s when the message is refused with 550 %s", async (outcome, message) => {
  smtpServer.onData = (stream, _session, callback) =>
    stream.resume().on("end", () => callback(createSmtpError(550, message)));

  expect(await sendText()).toBe(outcome);
});

it("returns notSent when the connection is refused", async () => {
  await closeSmtpServer();

  expect(await sendText()).toBe("notSent");
});

it("returns unconfirmed when the connection drops after the message", async () => {
  smtpServer.server.on("connection", (socket) => {
    smtpServer.onData = (stream) => stream.resume().on("end", () => socket.destroy());
  });

  expect(await sendText()).toBe("unconfirmed");
});
