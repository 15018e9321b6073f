import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import {
  AUTH_EMULATOR_HOST,
  FIRESTORE_EMULATOR_HOST,
  OFFLINE_ENVIRONMENT,
  PROJECT_ID,
} from "./config";

Object.assign(process.env, OFFLINE_ENVIRONMENT, {
  FIREBASE_AUTH_EMULATOR_HOST: AUTH_EMULATOR_HOST,
  FIRESTORE_EMULATOR_HOST,
});

function getAdminApp(projectId: string) {
  return (
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId)
  );
}

export function getEmulatorAuth() {
  return getAuth(getAdminApp(PROJECT_ID));
}

/** The emulator keeps a separate database for each `projectId`. */
export function getEmulatorFirestore(projectId = PROJECT_ID) {
  return getFirestore(getAdminApp(projectId));
}
