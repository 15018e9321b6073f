import * as z from "zod";

import { contactSchema } from "../account/account";
import { vesselSchema } from "../account/vessel";
import { idSchema, instantSchema } from "../primitives";
import { intervalSecSchema } from "./interval";
import { sailPlanSchema } from "./sailPlan";
import { fixSchema } from "../track/fix";

export const batteryPercentSchema = z.int().min(0).max(100).nullable();

/** One contact's overdue text. `accepted` means handed to the gateway, not delivered. */
const alertDeliverySchema = z.object({
  contactId: idSchema,
  name: z.string(),
  status: z.enum(["pending", "accepted", "failed"]),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

const commonTripSchema = z.object({
  id: idSchema,
  status: z.enum(["active", "overdue", "ended"]),
  /** When the skipper tapped Start; a sail plan's `departureAt` may be later. */
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** The skipper's IANA time zone. */
  timeZone: z.string().min(1).max(64),
  intervalSec: intervalSecSchema,
  flagAlpha: z.boolean(),
  /** Null before registration and after the end. */
  shareToken: z.string().nullable(),
  latestFix: fixSchema.nullable(),
  batteryPercent: batteryPercentSchema,
});

const trackOnlyTripSchema = commonTripSchema.extend({ mode: z.literal("trackOnly") });

const sailPlanTripSchema = commonTripSchema.extend({
  mode: z.literal("sailPlan"),
  ...sailPlanSchema.shape,
  vessel: vesselSchema,
  /** The contacts who are texted when the trip goes overdue. */
  recipients: z.array(contactSchema),
  /** Empty unless `status` is `overdue`. */
  alertDeliveries: z.array(alertDeliverySchema),
});
export type SailPlanTrip = z.infer<typeof sailPlanTripSchema>;

/** A trip as the server shows it to its owner. */
export const tripSchema = z.discriminatedUnion("mode", [trackOnlyTripSchema, sailPlanTripSchema]);
export type Trip = z.infer<typeof tripSchema>;

/** The fields that the phone sets for a trip in either mode. */
export const clientTripFieldsSchema = commonTripSchema.pick({
  id: true,
  startedAt: true,
  endedAt: true,
  timeZone: true,
  intervalSec: true,
  flagAlpha: true,
});
