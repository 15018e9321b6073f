import { calculatePathNm } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";
import { isOutAndBack, listRoutePositions, type Route, type RoutePoint } from "../trip/sailPlan";

export type PointRole = "start" | "waypoint" | "destination";

/** A name that the user did not type belongs to the position, and is dropped when the point moves. */
export type DraftPoint = RoutePoint & { isNameTyped: boolean };

export type DraftRoute = Record<PointRole, DraftPoint | null> & {
  /** If true, `destination` is the turning point and `waypoint` is unused, so toggling loses nothing. */
  isOutAndBack: boolean;
};

export const EMPTY_DRAFT_ROUTE: DraftRoute = {
  start: null,
  waypoint: null,
  destination: null,
  isOutAndBack: false,
};

const isSamePosition = (a: LatLng, b: LatLng) => a.lat === b.lat && a.lon === b.lon;
const toRoutePoint = ({ lat, lon, name }: DraftPoint): RoutePoint => ({ lat, lon, name });

export function toDraftPoint({ lat, lon, name }: RoutePoint): DraftPoint {
  return { lat, lon, name, isNameTyped: false };
}

export function toDraftRoute(route: Route): DraftRoute {
  const start = toDraftPoint(route.start);
  const waypoint = route.waypoint && toDraftPoint(route.waypoint);
  return waypoint && isOutAndBack(route)
    ? { start, waypoint: null, destination: waypoint, isOutAndBack: true }
    : { start, waypoint, destination: toDraftPoint(route.destination), isOutAndBack: false };
}

/** Returns null until the start and the destination are set. */
export function resolveRoute(route: DraftRoute): Route | null {
  if (!route.start || !route.destination) return null;
  const start = toRoutePoint(route.start);
  const destination = toRoutePoint(route.destination);
  return route.isOutAndBack
    ? { start, waypoint: destination, destination: start }
    : { start, waypoint: route.waypoint && toRoutePoint(route.waypoint), destination };
}

export function calculateRouteNm(route: Route): number {
  return calculatePathNm(listRoutePositions(route));
}

/** Returns the roles that `route` uses, in sailing order. */
export function listPointRoles(route: DraftRoute): PointRole[] {
  return route.isOutAndBack ? ["start", "destination"] : ["start", "waypoint", "destination"];
}

export function listDraftPoints(route: DraftRoute): DraftPoint[] {
  return listPointRoles(route).flatMap((role) => route[role] ?? []);
}

/** Returns the role that the next tap on the map sets, or null if every point is set. */
export function getNextPointRole(route: DraftRoute): PointRole | null {
  if (!route.start) return "start";
  if (!route.destination) return "destination";
  return route.waypoint || route.isOutAndBack ? null : "waypoint";
}

export function getPointLabel(route: DraftRoute, role: PointRole): string {
  if (role === "destination") return route.isOutAndBack ? "Turning point" : "Destination";
  return role === "start" ? "Start" : "Waypoint";
}

export function movePoint(route: DraftRoute, role: PointRole, { lat, lon }: LatLng): DraftRoute {
  const previous = route[role];
  const name = previous?.isNameTyped ? previous.name : null;
  return { ...route, [role]: { lat, lon, name, isNameTyped: name !== null } };
}

/** Sets a point from the form. Its name counts as typed unless it is an unchanged suggestion. */
export function enterPoint(route: DraftRoute, role: PointRole, point: RoutePoint): DraftRoute {
  const previous = route[role];
  const isNameTyped = point.name === previous?.name ? previous.isNameTyped : point.name !== null;
  return { ...route, [role]: { ...point, isNameTyped } };
}

/** Ignores a `suggestion` that arrives after the point was named, moved or removed. */
export function applyNameSuggestion(
  route: DraftRoute,
  role: PointRole,
  suggestion: RoutePoint,
): DraftRoute {
  const point = route[role];
  if (!point || point.name !== null || !isSamePosition(point, suggestion)) return route;
  return { ...route, [role]: toDraftPoint(suggestion) };
}

/** False for a point that is only renamed, so that a suggestion which the user erased stays erased. */
export function isNewPosition(route: DraftRoute, role: PointRole, position: LatLng): boolean {
  const point = route[role];
  return !point || !isSamePosition(point, position);
}
