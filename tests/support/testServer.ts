import { randomUUID } from "node:crypto";
import path from "node:path";

import { serveFunctions } from "./serveFunctions";
import { getEmulatorAuth, getEmulatorFirestore } from "../../dev/emulatorAdmin";
import { createDevDependencies } from "../../dev/functions/devDependencies";
import { createSkipper, createUniqueLogin, signUp } from "../../dev/seed/createSkipper";
import { startSmsGateway } from "../../dev/smsGateway";
import { createAdjustableClock } from "../../dev/standIns/adjustableClock";
import { createStoredPush } from "../../functions/src/alerts/storedPush";
import { createFunctions } from "../../functions/src/createFunctions";

/**
 * Runs the production functions in this process, with an empty Firestore project, a local SMS
 * gateway, and a clock that stands at 12 June 2027 10:00 UTC until `clock.advanceTime` moves it.
 * `gateway.beforeAccept` can be replaced to delay or refuse a text.
 */
export async function startTestServer(dependencyOverrides = {}) {
  const clock = createAdjustableClock(() => Date.parse("2027-06-12T10:00:00Z"));
  const firestore = getEmulatorFirestore(`demo-${randomUUID().slice(0, 8)}`);
  const gateway = { texts: [], beforeAccept: async (_text) => {} };
  const smtpServer = await startSmsGateway(0, async (text) => {
    await gateway.beforeAccept(text);
    gateway.texts.push(text);
  });
  const dependencies = {
    ...createDevDependencies({
      firestore,
      auth: getEmulatorAuth(),
      assetsDirectory: path.resolve("functions"),
      smtpPort: smtpServer.port,
    }),
    push: createStoredPush(firestore),
    getCurrentTime: async () => clock.now(),
    getFunctionsUrl: () => httpServer.functionsUrl,
    ...dependencyOverrides,
  };
  const httpServer = await serveFunctions(createFunctions(dependencies));
  const { functionsUrl } = httpServer;

  return {
    functionsUrl,
    dependencies,
    firestore,
    clock,
    gateway,
    /** A login with no profile. */
    signUp: () => signUp(createUniqueLogin(), functionsUrl),
    /** A complete account. */
    createSkipper: () => createSkipper(createUniqueLogin(), functionsUrl),
    async close() {
      httpServer.close();
      await Promise.all([smtpServer.close(), firestore.terminate()]);
    },
  };
}
