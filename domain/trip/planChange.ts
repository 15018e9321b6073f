import * as z from "zod";

import { instantSchema } from "../primitives";
import { intervalSecSchema } from "./interval";
import { sailPlanSchema } from "./sailPlan";

const editablePlanSchema = sailPlanSchema.pick({
  etaAt: true,
  personsOnBoard: true,
  destination: true,
});

/** What can change during a trip. `intervalSec` applies to both modes and logs no PlanChange. */
export const tripEditSchema = editablePlanSchema
  .extend({ intervalSec: intervalSecSchema })
  .partial()
  .strict();
export type TripEdit = z.infer<typeof tripEditSchema>;

/** The fields for which the server keeps the change with the latest `changedAt`. */
export const editableFieldSchema = z.enum([...tripEditSchema.keyof().options, "flagAlpha"]);

export const planChangeSchema = z.object({
  id: z.string(),
  field: editablePlanSchema.keyof(),
  /** JSON of the field's value. */
  oldValue: z.string(),
  newValue: z.string(),
  changedAt: instantSchema,
});
export type PlanChange = z.infer<typeof planChangeSchema>;
