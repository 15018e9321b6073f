import firebaseConfig from "../firebase.dev.json";

const { emulators } = firebaseConfig;

export const PROJECT_ID = "demo-shoreward";
export const FIREBASE_API_KEY = "demo-api-key";
export const HOST = "127.0.0.1";
export const SMTP_PORT = 2525;
export const PREVIEW_PORT = 8081;

export const AUTH_EMULATOR_HOST = `${HOST}:${emulators.auth.port}`;
export const FIRESTORE_EMULATOR_HOST = `${HOST}:${emulators.firestore.port}`;
export const FUNCTIONS_URL = `http://${HOST}:${emulators.functions.port}/${PROJECT_ID}/us-central1`;
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

/** Keeps Google's client libraries from probing a cloud metadata address. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `${HOST}:9`,
};
