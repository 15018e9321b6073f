import * as z from "zod";

import { formatDegreesMinutes } from "../geo/formatPosition";
import { type CoordinatesError, readCoordinates } from "../geo/parseCoordinates";
import type { RoutePoint } from "../trip/sailPlan";

export const COORDINATES_EXAMPLE = "50 45.54 N 1 13.08 W";

const ERROR_TEXTS: Record<CoordinatesError, string> = {
  unrecognised: `That doesn’t look like a position. Try ${COORDINATES_EXAMPLE} or 50.759, -1.218.`,
  linkWithoutPosition:
    "That link has no coordinates in it. Copy the coordinates from your map app instead.",
  singleAxis: "That reads as one coordinate. Enter latitude and longitude, each with N, S, E or W.",
  ambiguous: "That could mean more than one place. Add N or S, and E or W.",
  hemisphereMismatch: "Give the latitude an N or S, and the longitude an E or W.",
  signWithHemisphere: "Use a minus sign or a letter (S or W), not both.",
  minutesOutOfRange: "Minutes and seconds must be less than 60.",
  latitudeOutOfRange: "Latitude can’t be more than 90°. Check that it comes first.",
  longitudeOutOfRange: "Longitude can’t be more than 180°.",
};

const positionFieldSchema = z
  .string()
  .trim()
  .min(1, "Enter a position, or use your own.")
  .transform((text, context) => {
    const result = readCoordinates(text);
    if ("position" in result) return result.position;
    context.addIssue(ERROR_TEXTS[result.error]);
    return z.NEVER;
  });

export const routePointFormSchema = z.object({
  position: positionFieldSchema,
  name: z.string().transform((name) => name.trim() || null),
});

export function toRoutePointFormValues(point: RoutePoint | null) {
  return { position: point ? formatDegreesMinutes(point) : "", name: point?.name ?? "" };
}
