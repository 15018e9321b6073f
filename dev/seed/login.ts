export type Login = { email: string; password: string };

/** Exists only in the Auth emulator. */
export const SEED_LOGIN: Login = { email: "jo@example.com", password: "fair-winds" };
