import * as z from "zod";

import { instantSchema } from "./primitives";

/** Every error that the server returns, with its HTTP status. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  registrationIncomplete: 403,
  accountNotFound: 404,
  vesselNotFound: 404,
  contactNotFound: 404,
  tripNotFound: 404,
  methodNotAllowed: 405,
  tripAlreadyActive: 409,
  tripEnded: 409,
  tripInProgress: 409,
  vesselInUse: 409,
  lastContactInUse: 409,
  duplicateContact: 409,
  followUpPending: 409,
  tripDeleted: 410,
  bodyTooLarge: 413,
  etaTooFar: 422,
  vesselLimitReached: 422,
  contactLimitReached: 422,
  alertLimitReached: 422,
  internal: 500,
  alertsDelayed: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const serverErrorSchema = z.object({
  // A string, not an enum, so that an installed app can parse a code that a later server adds.
  code: z.string(),
  message: z.string(),
});
export type ServerError = z.infer<typeof serverErrorSchema>;

export const errorEnvelopeSchema = z.object({
  serverTime: instantSchema,
  error: serverErrorSchema,
});

export const dataEnvelopeSchema = z.object({ serverTime: instantSchema, data: z.unknown() });
