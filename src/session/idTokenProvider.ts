import { ID_TOKEN_KEY } from "./storageKeys";
import type { Services } from "../services/types";

/**
 * Returns the API client's `getIdToken`. Until Firebase Auth has started, which takes up to 60 s on
 * a poor signal, it answers from the secure store so that the background task can send at once.
 */
export function createIdTokenProvider({
  auth,
  secureStorage,
  crashReports,
}: Pick<Services, "auth" | "secureStorage" | "crashReports">) {
  let hasAuthStarted = false;
  let savedToken: string | null = null;
  auth.onUserChanged(() => {
    hasAuthStarted = true;
  });

  return async function getIdToken(forceRefresh: boolean): Promise<string> {
    if (!hasAuthStarted && !forceRefresh) {
      const storedToken = await secureStorage
        .getItem(ID_TOKEN_KEY)
        .catch(crashReports.captureError);
      if (storedToken) return storedToken;
    }

    const idToken = await auth.getIdToken(forceRefresh);
    if (idToken !== savedToken) {
      savedToken = idToken;
      secureStorage.setItem(ID_TOKEN_KEY, idToken).catch(crashReports.captureError);
    }
    return idToken;
  };
}
