import * as z from "zod";

import { latLngSchema } from "../geo/latLng";
import { instantSchema } from "../primitives";

export const fixSchema = latLngSchema.extend({
  recordedAt: instantSchema,
  accuracyM: z.number().min(0).nullable(),
  speedKn: z.number().min(0).nullable(),
});
export type Fix = z.infer<typeof fixSchema>;

const APPROXIMATE_ACCURACY_M = 200;

/** True for a cell-tower or reduced-accuracy fix, which is reported but adds no distance. */
export function isApproximate(fix: Pick<Fix, "accuracyM">): boolean {
  return fix.accuracyM !== null && fix.accuracyM > APPROXIMATE_ACCURACY_M;
}

export function sumAccuraciesM(first: Fix, second: Fix): number {
  return (first.accuracyM ?? 0) + (second.accuracyM ?? 0);
}
