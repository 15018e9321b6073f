import { type Auth, FirebaseAuthError } from "firebase-admin/auth";
import type { Request } from "firebase-functions/https";

import { HttpError } from "./httpError";

export type Caller = { userId: string; email: string };

export async function authenticateRequest(auth: Auth, request: Request): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/.exec(request.get("Authorization") ?? "")?.[1];
  if (!idToken)
    throw new HttpError("unauthenticated", "The Authorization header has no Bearer token");

  try {
    const { uid, email = "" } = await auth.verifyIdToken(idToken);
    return { userId: uid, email };
  } catch (error) {
    if (!isTokenRejection(error)) throw error;
    throw new HttpError("unauthenticated", "The ID token is invalid or has expired");
  }
}

/**
 * The Admin SDK also reports a failed download of Google's signing keys as `auth/argument-error`.
 * That failure must be a 5xx, which clients retry; only a verdict on the token mentions "ID token".
 */
function isTokenRejection(error: unknown): boolean {
  if (!(error instanceof FirebaseAuthError) || error.code === "auth/internal-error") return false;
  return error.code !== "auth/argument-error" || error.message.includes("ID token");
}
