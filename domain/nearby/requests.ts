import * as z from "zod";

import { CATEGORIES, poiSchema } from "./poi";
import { latLngSchema } from "../geo/latLng";

export const NEARBY_RADIUS_KM = 25;
const MAX_RADIUS_KM = 50;

// z.coerce.number would read an empty parameter as 0, which is a valid coordinate.
const queryNumberSchema = z.string().trim().min(1).transform(Number);

export const nearbyRequestSchema = z.strictObject({
  category: z.enum(CATEGORIES),
  lat: queryNumberSchema.pipe(latLngSchema.shape.lat),
  lon: queryNumberSchema.pipe(latLngSchema.shape.lon),
  radiusKm: queryNumberSchema
    .pipe(z.number().positive().max(MAX_RADIUS_KM))
    .default(NEARBY_RADIUS_KM),
});
export type NearbyRequest = z.infer<typeof nearbyRequestSchema>;

export const nearbyResponseSchema = z.object({
  /** Nearest first. */
  items: z.array(poiSchema),
  /** False where the dataset has no POI of any category, so an empty `items` says nothing. */
  isCovered: z.boolean(),
});
export type NearbyResponse = z.infer<typeof nearbyResponseSchema>;
