import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { getUserKey, ID_TOKEN_KEY, SESSION_KEY } from "./storageKeys";
import type { AuthUser } from "../../api/auth/authService";
import type { Services } from "../services/types";

export type SessionState =
  | { status: "loading" | "signedOut"; user: null }
  /** `expired`: Firebase dropped the login. The account's trips and queue stay until it returns. */
  | { status: "signedIn" | "expired"; user: AuthUser };

export type Session = {
  store: StoreApi<SessionState>;
  /** Resolves once the stored user is read, without waiting for Firebase Auth or the network. */
  loaded: Promise<void>;
  /** Signs out and removes the account's data from the phone. */
  signOut(): Promise<void>;
};

const storedUserSchema = z.object({ id: z.string(), email: z.string() });

export function createSession({
  auth,
  storage,
  secureStorage,
  crashReports,
}: Pick<Services, "auth" | "storage" | "secureStorage" | "crashReports">): Session {
  const store = createStore<SessionState>(() => ({ status: "loading", user: null }));

  async function loadStoredUser(): Promise<void> {
    const json = await storage.getItem(SESSION_KEY);
    store.setState(
      json
        ? { status: "signedIn", user: storedUserSchema.parse(JSON.parse(json)) }
        : { status: "signedOut", user: null },
    );
  }

  function handleUserChanged(user: AuthUser | null): void {
    const previousUser = store.getState().user;
    if (user) {
      store.setState({ status: "signedIn", user });
      storage.setItem(SESSION_KEY, JSON.stringify(user)).catch(crashReports.captureError);
    } else {
      store.setState(
        previousUser
          ? { status: "expired", user: previousUser }
          : { status: "signedOut", user: null },
      );
    }
  }

  async function signOut(): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    store.setState({ status: "signedOut", user: null });
    await auth.signOut();
    const keys = await storage.getAllKeys();
    await storage.multiRemove([
      SESSION_KEY,
      ...keys.filter((key) => key.startsWith(getUserKey(user.id, ""))),
    ]);
    await secureStorage.removeItem(ID_TOKEN_KEY);
  }

  const loaded = loadStoredUser()
    .catch(crashReports.captureError)
    .then(() => void auth.onUserChanged(handleUserChanged));

  return { store, loaded, signOut };
}
