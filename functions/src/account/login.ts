import { type Auth, FirebaseAuthError } from "firebase-admin/auth";

function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
  throw error;
}

export async function doesLoginExist(auth: Auth, userId: string): Promise<boolean> {
  return (await auth.getUser(userId).catch(ignoreUserNotFound)) !== null;
}

/** Succeeds also if the login is already deleted. */
export async function deleteLogin(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreUserNotFound);
}
