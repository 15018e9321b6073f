import { isOutAndBack, type Route } from "../../../domain/trip/sailPlan";

/** Examples: `due at Cowes`, `due back at Portsmouth`, `due back`, `due to arrive`. */
export function formatDue(route: Route): string {
  const { name } = route.destination;
  if (isOutAndBack(route)) return name ? `due back at ${name}` : "due back";
  return name ? `due at ${name}` : "due to arrive";
}
