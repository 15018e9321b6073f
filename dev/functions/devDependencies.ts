import type { Dependencies } from "../../functions/src/dependencies";
import { AUTH_EMULATOR_HOST, FIREBASE_API_KEY, FUNCTIONS_URL, HOST, SMTP_PORT } from "../config";
import { appendLogEntry, readClockOffsetMs } from "./devStore";

type Options = Pick<Dependencies, "firestore" | "auth" | "assetsDirectory"> & { smtpPort?: number };

/** Returns the server's dependencies with an adjustable clock, a fake push and the local gateway. */
export function createDevDependencies({ smtpPort = SMTP_PORT, ...options }: Options): Dependencies {
  const { firestore } = options;
  return {
    ...options,
    push: {
      send: (userId, pushMessage) =>
        appendLogEntry(firestore, {
          kind: "push",
          to: userId,
          text: `${pushMessage.title}. ${pushMessage.body}`,
          pushMessage,
        }),
    },
    getCurrentTime: async () => (await readClockOffsetMs(firestore)) + Date.now(),
    authOrigins: [`http://${AUTH_EMULATOR_HOST}`],
    smsGatewaySecretNames: [],
    getSmsGatewaySettings: () => ({
      smtpUrl: `smtp://${HOST}:${smtpPort}`,
      fromAddress: "alerts@shoreward.test",
      addressTemplate: "+{number}@sms.test",
      subject: "",
    }),
    getFunctionsUrl: () => FUNCTIONS_URL,
    getMapsSettings: () => ({ browserKey: "unused", mapId: "unused" }),
    getFirebaseApiKey: () => FIREBASE_API_KEY,
  };
}
