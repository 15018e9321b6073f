import * as z from "zod";

import { LIMITS } from "../limits";
import { idSchema, instantSchema } from "../primitives";
import { pushMessageSchema } from "../push";
import { editableFieldSchema, tripEditSchema } from "./planChange";
import { sailPlanSchema } from "./sailPlan";
import { batteryPercentSchema, clientTripFieldsSchema, tripSchema } from "./trip";

/** The server validates each report separately, so that an invalid one never fails its request. */
const uncheckedReportSchema = z.unknown();

const commonRegistrationShape = {
  ...clientTripFieldsSchema.shape,
  /** The time of the latest edit that this request includes, or `startedAt`. */
  changedAt: instantSchema,
  /** The `changedAt` of each field edited since Start. If set, a repeat applies only these fields. */
  fieldChangedAt: z.partialRecord(editableFieldSchema, instantSchema).optional(),
};

export const registerTripRequestSchema = z.discriminatedUnion("mode", [
  z.strictObject({ mode: z.literal("trackOnly"), ...commonRegistrationShape }),
  z.strictObject({
    mode: z.literal("sailPlan"),
    ...commonRegistrationShape,
    ...sailPlanSchema.shape,
    checkedItemIds: z.array(idSchema).max(LIMITS.checklistItems),
  }),
]);
export type RegisterTripRequest = z.infer<typeof registerTripRequestSchema>;

export const postReportsRequestSchema = z.strictObject({
  tripId: idSchema,
  reports: z.array(uncheckedReportSchema).max(LIMITS.reportsPerRequest),
  /** The newest fix of a backlog. It sets the latest position and is sent again in its own batch. */
  latestReport: uncheckedReportSchema.optional(),
  batteryPercent: batteryPercentSchema,
});
export type PostReportsRequest = z.infer<typeof postReportsRequestSchema>;

export const updatePlanRequestSchema = z.strictObject({
  tripId: idSchema,
  changedAt: instantSchema,
  edit: tripEditSchema,
});
export type UpdatePlanRequest = z.infer<typeof updatePlanRequestSchema>;

export const setFlagAlphaRequestSchema = z.strictObject({
  tripId: idSchema,
  changedAt: instantSchema,
  flagAlpha: z.boolean(),
  /** A report, or null without a fix. */
  position: uncheckedReportSchema,
});
export type SetFlagAlphaRequest = z.infer<typeof setFlagAlphaRequestSchema>;

export const endTripRequestSchema = z.strictObject({
  tripId: idSchema,
  endedAt: instantSchema,
  /** A report, or null without a fix. */
  finalReport: uncheckedReportSchema,
});
export type EndTripRequest = z.infer<typeof endTripRequestSchema>;

export const tripIdRequestSchema = z.strictObject({ tripId: idSchema });

/** The response of `getTrip` and of every trip mutation. */
export const tripResponseSchema = z.object({
  trip: tripSchema,
  /** The trip's latest push, repeated in each response; the phone shows each `id` once. */
  pushMessage: pushMessageSchema.nullable(),
});
export type TripResponse = z.infer<typeof tripResponseSchema>;

export const postReportsResponseSchema = tripResponseSchema.extend({
  rejectedReports: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type PostReportsResponse = z.infer<typeof postReportsResponseSchema>;

export const activeTripResponseSchema = z.object({ trip: tripSchema.nullable() });
export type ActiveTripResponse = z.infer<typeof activeTripResponseSchema>;
