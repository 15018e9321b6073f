import * as z from "zod";

import { checklistItemSchema } from "../account/account";
import { reportSchema } from "../track/reportCodec";
import { planChangeSchema } from "../trip/planChange";
import { tripSchema } from "../trip/trip";

const trackSummarySchema = z.object({
  /** The number of reports from which the other fields were calculated. */
  reportCount: z.int(),
  distanceNm: z.number(),
  /** The simplified track as an encoded polyline. */
  outline: z.string(),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

/** An ended trip as History lists it. */
export const pastTripSchema = z.object({
  trip: tripSchema,
  summary: trackSummarySchema,
  /** Null in the phone's own copy, because only the server knows. */
  wasOverdue: z.boolean().nullable(),
});
export type PastTrip = z.infer<typeof pastTripSchema>;

export const tripDetailSchema = z.object({
  trip: tripSchema,
  reports: z.array(reportSchema),
  /** The number of reports on the server. Null in the phone's own copy. */
  reportCount: z.int().nullable(),
  planChanges: z.array(planChangeSchema),
  checklist: z.array(checklistItemSchema.extend({ isChecked: z.boolean() })),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;
