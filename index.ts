import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { createElement } from "react";

import { createAuthService } from "./api/auth/authService";
import { App } from "./App";
import { createAppServices } from "./src/services/appServices";
import { authPersistence } from "./src/services/device/authPersistence";
import { startCrashReports } from "./src/services/device/crashReports";
import { createDeviceServices } from "./src/services/device/createDeviceServices";
import { push } from "./src/services/device/push";

const crashReports = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
const firebaseApp = initializeApp({ apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY });

// This defines the location task. It runs at module scope because a headless launch mounts no component.
const services = createAppServices(
  createDeviceServices({
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    auth: createAuthService(initializeAuth(firebaseApp, { persistence: authPersistence })),
    crashReports,
    push,
  }),
);

registerRootComponent(() => createElement(App, { services }));
