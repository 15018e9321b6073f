import { RefusalError, TransientError } from "./errors";
import type { ErrorCode } from "../domain/apiEnvelope";
import { LIMITS } from "../domain/limits";

const UNEXPECTED_ERROR_TEXT = "Something went wrong. Please try again.";
const WRONG_LOGIN_TEXT = "That email and password don’t match. Check them and try again.";
const WEAK_PASSWORD_TEXT = "Choose a password of at least 8 characters.";

const SERVER_ERROR_TEXTS: Record<ErrorCode, string> = {
  invalidRequest: "Shoreward couldn’t accept those details. Check them and try again.",
  unauthenticated: "Your sign-in has expired. Sign in again.",
  forbidden: "That belongs to another account.",
  registrationIncomplete:
    "Finish registering first: your details, a vessel and an emergency contact.",
  accountNotFound: "Add your name and mobile number first.",
  vesselNotFound: "That vessel is no longer in your account.",
  contactNotFound: "That contact is no longer in your account.",
  tripNotFound: "Shoreward has no record of that trip.",
  methodNotAllowed: UNEXPECTED_ERROR_TEXT,
  tripAlreadyActive: "You already have a trip under way. Resume it or end it first.",
  tripEnded: "That trip has already ended.",
  tripInProgress: "You have a trip under way. End it first.",
  vesselInUse: "This vessel is on your active trip. End the trip before you delete it.",
  lastContactInUse:
    "This is your only emergency contact and a trip is under way. Add another contact or end the trip first.",
  duplicateContact: "One of your contacts already has that mobile number.",
  followUpPending:
    "Your contacts haven’t been told yet that your overdue trip has ended. Try again in a few minutes.",
  tripDeleted: "That trip has been deleted.",
  bodyTooLarge: "That was too much to send at once.",
  etaTooFar: `Your ETA can be at most ${LIMITS.etaDaysAhead} days ahead.`,
  vesselLimitReached: `You can keep up to ${LIMITS.vessels} vessels. Delete one to add another.`,
  contactLimitReached: `You can have up to ${LIMITS.contacts} emergency contacts.`,
  alertLimitReached: `Your contacts have had ${LIMITS.overdueAlertsPerDay} overdue alerts in 24 hours, which is the limit. Tell them your plan yourself.`,
  internal: UNEXPECTED_ERROR_TEXT,
  alertsDelayed: "Overdue texts may be late at the moment.",
};

const REFUSAL_TEXTS: Record<string, string> = {
  ...SERVER_ERROR_TEXTS,
  locationDenied: "Shoreward needs your location to start a trip. Allow it in Settings.",
  "auth/invalid-credential": WRONG_LOGIN_TEXT,
  "auth/wrong-password": WRONG_LOGIN_TEXT,
  "auth/user-not-found": WRONG_LOGIN_TEXT,
  "auth/invalid-email": "That doesn’t look like an email address.",
  "auth/email-already-in-use": "There is already an account with this email. Sign in instead.",
  "auth/weak-password": WEAK_PASSWORD_TEXT,
  "auth/password-does-not-meet-requirements": WEAK_PASSWORD_TEXT,
  "auth/user-disabled": "This account has been switched off.",
  "auth/too-many-requests": "Too many tries. Wait a few minutes, or reset your password.",
};

/** Returns the user-facing text for a server or Firebase Auth error code. */
export function describeErrorCode(code: string): string {
  return REFUSAL_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
}

/** Returns the user-facing text for what an API or auth call rejects with, or else `fallbackText`. */
export function describeError(error: unknown, fallbackText = UNEXPECTED_ERROR_TEXT): string {
  if (error instanceof RefusalError) return describeErrorCode(error.code);
  if (error instanceof TransientError)
    return "Can’t reach Shoreward. Check your signal and try again.";
  return fallbackText;
}
