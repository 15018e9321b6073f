import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createAuthService } from "../../api/auth/authService";
import { App } from "../../App";
import type { PushMessage } from "../../domain/push";
import { createAppServices } from "../../src/services/appServices";
import { authPersistence } from "../../src/services/device/authPersistence";
import { createDeviceServices } from "../../src/services/device/createDeviceServices";
import { FUNCTIONS_URL } from "../config";
import { createEmulatorAuth } from "../emulatorAuth";
import { createPushFeed } from "../pushFeed";
import { getServerState } from "../simulatorClient";
import { createEmitter } from "../standIns/emitter";

const PUSH_POLL_PERIOD_MS = 5000;

const auth = createAuthService(createEmulatorAuth(authPersistence));
const pushMessages = createEmitter<PushMessage>();
const pushFeed = createPushFeed(auth, pushMessages.emit);
setInterval(
  () => getServerState().then(({ log }) => pushFeed.deliverNewPushes(log), console.debug),
  PUSH_POLL_PERIOD_MS,
);

const services = createAppServices(
  createDeviceServices({
    functionsUrl: FUNCTIONS_URL,
    auth,
    crashReports: { captureError: console.error },
    push: { register: async () => "simulated-push-token", onMessage: pushMessages.subscribe },
  }),
);

registerRootComponent(() => createElement(App, { services }));
