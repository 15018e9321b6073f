import { FirebaseError } from "firebase/app";
import {
  type Auth,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import { RefusalError, TransientError } from "../errors";
import { applyRequestTimeout } from "../timeout";

export type AuthUser = { id: string; email: string };

/** Methods reject with a TransientError, or a RefusalError whose `code` is Firebase's `auth/…`. */
export type AuthService = {
  signIn(email: string, password: string): Promise<void>;
  createLogin(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Refuses with `unauthenticated` when nobody is signed in. */
  getIdToken(forceRefresh: boolean): Promise<string>;
  /** The first call can take 60 s on a cold start without a signal. */
  onUserChanged(listener: (user: AuthUser | null) => void): () => void;
};

const TRANSIENT_CODES = ["auth/network-request-failed", "auth/timeout", "auth/internal-error"];

async function awaitAuthCall(call: Promise<unknown>): Promise<void> {
  try {
    await applyRequestTimeout(call);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    throw TRANSIENT_CODES.includes(error.code)
      ? new TransientError(error.message)
      : new RefusalError(error);
  }
}

async function getIdToken(auth: Auth, forceRefresh: boolean): Promise<string> {
  await auth.authStateReady();
  try {
    if (auth.currentUser) return await auth.currentUser.getIdToken(forceRefresh);
  } catch (error) {
    // Firebase signs a revoked or disabled user out before it rejects; any other failure can pass.
    if (auth.currentUser) throw new TransientError(`ID token refresh failed: ${String(error)}`);
  }
  throw new RefusalError({ code: "unauthenticated", message: "auth.currentUser is null" });
}

export function createAuthService(auth: Auth): AuthService {
  return {
    signIn: (email, password) => awaitAuthCall(signInWithEmailAndPassword(auth, email, password)),
    createLogin: (email, password) =>
      awaitAuthCall(createUserWithEmailAndPassword(auth, email, password)),
    sendPasswordReset: (email) =>
      awaitAuthCall(sendPasswordResetEmail(auth, email)).catch((error) => {
        // A project without enumeration protection reveals an unknown address; the app does not.
        if (error.code !== "auth/user-not-found") throw error;
      }),
    signOut: () => signOut(auth),
    getIdToken: (forceRefresh) => applyRequestTimeout(getIdToken(auth, forceRefresh)),
    onUserChanged: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email ?? "" }),
      ),
  };
}
