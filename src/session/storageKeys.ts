/** Part of every AsyncStorage key. A release that changes a stored format migrates from this one. */
const FORMAT_VERSION = "v1";

export const SESSION_KEY = `${FORMAT_VERSION}/session`;
export const CLOCK_OFFSET_KEY = `${FORMAT_VERSION}/clockOffsetMs`;

/** In the secure store. */
export const ID_TOKEN_KEY = "idToken";

/** Returns the key of a value that belongs to one account, and that signing out removes. */
export function getUserKey(userId: string, name: string): string {
  return `${FORMAT_VERSION}/users/${userId}/${name}`;
}
