import * as z from "zod";

import { type LatLng, latLngSchema } from "../geo/latLng";
import { LIMITS } from "../limits";
import { idSchema, instantSchema, nameSchema } from "../primitives";

export const activitySchema = z.enum([
  "fishing",
  "sailing",
  "motoring",
  "paddling",
  "diving",
  "other",
]);
export type Activity = z.infer<typeof activitySchema>;

export const ACTIVITY_LABELS: Record<Activity, string> = {
  fishing: "Fishing",
  sailing: "Sailing",
  motoring: "Motoring",
  paddling: "Paddling",
  diving: "Diving",
  other: "Other",
};

export const routePointSchema = latLngSchema.extend({ name: nameSchema.nullable() });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const sailPlanSchema = z.object({
  vesselId: idSchema,
  activity: activitySchema,
  personsOnBoard: z.int().min(LIMITS.personsOnBoard.min).max(LIMITS.personsOnBoard.max),
  start: routePointSchema,
  waypoint: routePointSchema.nullable(),
  destination: routePointSchema,
  departureAt: instantSchema,
  etaAt: instantSchema,
  speedKn: z.number().min(LIMITS.speedKn.min).max(LIMITS.speedKn.max),
  /** Time spent at the waypoint of an out-and-back trip. */
  timeOnSiteMin: z
    .int()
    .min(0)
    .max(LIMITS.etaDaysAhead * 24 * 60),
  note: z.string().trim().max(LIMITS.noteLength),
});
export type SailPlan = z.infer<typeof sailPlanSchema>;

export type Route = Pick<SailPlan, "start" | "waypoint" | "destination">;

export function listRoutePositions({ start, waypoint, destination }: Route): LatLng[] {
  return waypoint ? [start, waypoint, destination] : [start, destination];
}

export function isOutAndBack({ start, destination }: Route): boolean {
  return start.lat === destination.lat && start.lon === destination.lon;
}

/** Examples: `Portsmouth to Cowes`, `Nab Tower and back`. */
export function formatRouteTitle(route: Route): string {
  const { start, waypoint, destination } = route;
  if (isOutAndBack(route)) {
    if (waypoint?.name) return `${waypoint.name} and back`;
    return start.name ? `Out and back from ${start.name}` : "Out and back";
  }
  if (destination.name) return `${start.name ?? "Trip"} to ${destination.name}`;
  return start.name ? `Trip from ${start.name}` : "Planned trip";
}
