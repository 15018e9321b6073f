import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

import { HOST } from "./config";

export type ReceivedText = { to: string; text: string };

export type LocalSmsGateway = { port: number; close(): Promise<void> };

async function readText(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<ReceivedText> {
  const { text = "" } = await PostalMime.parse(await buffer(stream));
  return {
    to: session.envelope.rcptTo.map(({ address }) => address.split("@")[0]).join(),
    text: text.trim(),
  };
}

/**
 * Starts an SMTP server in the SMS gateway's role; `port` 0 picks a free port. A message is accepted
 * when `onText` resolves, and refused with the error's `responseCode` when it rejects.
 */
export async function startSmsGateway(
  port: number,
  onText: (text: ReceivedText) => unknown,
): Promise<LocalSmsGateway> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      readText(stream, session)
        .then(onText)
        .then(() => callback(), callback);
    },
  });
  server.on("error", (error) => console.error(`SMS gateway: ${error.message}`));
  await new Promise<void>((resolve) => server.listen(port, HOST, resolve));
  return {
    port: (server.server.address() as AddressInfo).port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
