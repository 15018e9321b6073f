import * as z from "zod";

import { idSchema, instantSchema } from "../primitives";
import { pastTripSchema } from "./pastTrip";
import type { Trip } from "../trip/trip";

const CURSOR_SEPARATOR = "_";

/** Holds the sort key itself, so that it stays valid after its trip is deleted. */
export function encodeCursor({ startedAt, id }: Pick<Trip, "startedAt" | "id">): string {
  return `${startedAt}${CURSOR_SEPARATOR}${id}`;
}

const cursorSchema = z
  .string()
  .transform((cursor) => {
    const [startedAt, id = ""] = cursor.split(CURSOR_SEPARATOR);
    return { startedAt: Number(startedAt), id };
  })
  .pipe(z.object({ startedAt: instantSchema, id: idSchema }));

export const listTripsRequestSchema = z.strictObject({ cursor: cursorSchema.optional() });
export type ListTripsRequest = z.infer<typeof listTripsRequestSchema>;

export const tripPageSchema = z.object({
  trips: z.array(pastTripSchema),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
});
export type TripPage = z.infer<typeof tripPageSchema>;
