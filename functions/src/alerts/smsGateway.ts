import * as logger from "firebase-functions/logger";
import { createTransport, type NodemailerError } from "nodemailer";

import { SECOND_MS } from "../../../domain/units";
import type { SmsGatewaySettings } from "../dependencies";

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

/** RFC 3463: the mailbox is unknown, malformed, moved or disabled. */
const BAD_RECIPIENT_STATUS_CODES = ["5.1.1", "5.1.3", "5.1.6", "5.2.1"];
/** RFC 5321: the mailbox is malformed, unavailable, not local or not allowed. */
const BAD_RECIPIENT_REPLY_CODES = [501, 550, 551, 553];

/** `unconfirmed`: the connection failed at a point where the gateway may have taken the text. */
export type SendOutcome = "accepted" | "recipientRejected" | "notSent" | "unconfirmed";

export type SmsGateway = {
  /** Never rejects. */
  sendText(mobile: string, text: string): Promise<SendOutcome>;
  close(): void;
};

/** Any other 5xx (login, sender, relay, credit) is the operator's to fix, so it is retried. */
function isRecipientRejection({ command, response = "", responseCode = 0 }: NodemailerError) {
  if (command !== "RCPT TO" && command !== "DATA") return false;
  const statusCode = /^5\d\d[ -](5\.\d+\.\d+)/.exec(response)?.[1];
  if (statusCode) return BAD_RECIPIENT_STATUS_CODES.includes(statusCode);
  return command === "RCPT TO" && BAD_RECIPIENT_REPLY_CODES.includes(responseCode);
}

function isConnectFailure({ code, syscall, timeoutType }: NodemailerError): boolean {
  if (timeoutType) return timeoutType !== "SOCKET_TIMEOUT";
  return syscall === "connect" || code === "EDNS" || code === "ETLS" || code === "EAUTH";
}

function classifySendError(error: NodemailerError): SendOutcome {
  if (isRecipientRejection(error)) return "recipientRejected";
  return error.responseCode || isConnectFailure(error) ? "notSent" : "unconfirmed";
}

/** Opens no connection until the first text. */
export function createSmsGateway(settings: SmsGatewaySettings, maxConnections: number): SmsGateway {
  const transport = createTransport({
    url: settings.smtpUrl,
    pool: true,
    maxConnections,
    // Retries belong to the outbox, which rechecks the trip first.
    maxRequeues: 0,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: REPLY_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });

  return {
    sendText: (mobile, text) =>
      transport
        .sendMail({
          from: settings.fromAddress,
          to: settings.addressTemplate.replace("{number}", mobile.replace("+", "")),
          subject: settings.subject,
          text,
        })
        .then(
          () => "accepted",
          (error: NodemailerError) => {
            const outcome = classifySendError(error);
            // The gateway's reply is left out, because it can repeat the mobile number.
            const { code, command, responseCode } = error;
            logger.warn("The SMS gateway did not accept a text", {
              outcome,
              code,
              command,
              responseCode,
            });
            return outcome;
          },
        ),
    close: () => transport.close(),
  };
}
