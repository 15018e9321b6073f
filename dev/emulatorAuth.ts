import { getApps, initializeApp } from "firebase/app";
import {
  type Auth,
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from "firebase/auth";

import { AUTH_EMULATOR_HOST, FIREBASE_API_KEY, PROJECT_ID } from "./config";

/** Returns a new Firebase Auth client that is connected to the emulator. */
export function createEmulatorAuth(
  persistence: Persistence = inMemoryPersistence,
  emulatorUrl = `http://${AUTH_EMULATOR_HOST}`,
): Auth {
  const app = initializeApp(
    { apiKey: FIREBASE_API_KEY, projectId: PROJECT_ID },
    `client${getApps().length}`,
  );
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  return auth;
}
