import { calculateDistanceNm, calculatePathNm } from "../../../domain/geo/geodesy";
import type { LatLng } from "../../../domain/geo/latLng";
import type { Route } from "../../../domain/trip/sailPlan";
import type { RouteProgress } from "../state/storedState";

/** A point tapped on a map is this far from the berth that it stands for. */
const VICINITY_NM = 0.25;

/** Exceeds VICINITY_NM, so that jitter at its edge is never an arrival. */
const DEPARTURE_NM = 0.4;

export function getArrival(progress: RouteProgress, { destination }: Route) {
  const isSameDestination =
    progress.destination?.lat === destination.lat && progress.destination.lon === destination.lon;
  return isSameDestination ? progress.arrival : "notDeparted";
}

function advanceArrival(arrival: RouteProgress["arrival"], destinationNm: number) {
  if (destinationNm > DEPARTURE_NM) return "underWay";
  return arrival === "underWay" && destinationNm <= VICINITY_NM ? "arrived" : arrival;
}

function advanceWaypoint(progress: RouteProgress, waypoint: LatLng, position: LatLng) {
  const waypointNm = calculateDistanceNm(position, waypoint);
  const closest = progress.closestToWaypoint ?? position;
  return {
    hasReachedWaypoint: progress.hasReachedWaypoint || waypointNm <= VICINITY_NM,
    closestToWaypoint: waypointNm < calculateDistanceNm(closest, waypoint) ? position : closest,
  };
}

export function advanceProgress(
  progress: RouteProgress,
  route: Route,
  position: LatLng,
): RouteProgress {
  const { waypoint, destination } = route;
  return {
    ...progress,
    ...(waypoint && advanceWaypoint(progress, waypoint, position)),
    destination,
    arrival: advanceArrival(
      getArrival(progress, route),
      calculateDistanceNm(position, destination),
    ),
  };
}

/** Goes through the waypoint, until the boat has reached it, cut its corner or turned back. */
export function calculateDistanceToGoNm(
  { hasReachedWaypoint, closestToWaypoint }: RouteProgress,
  { waypoint, destination }: Route,
  position: LatLng,
): number {
  const directNm = calculateDistanceNm(position, destination);
  if (!waypoint || hasReachedWaypoint) return directNm;

  const measureGainNm = (target: LatLng) =>
    calculateDistanceNm(closestToWaypoint ?? position, target) -
    calculateDistanceNm(position, target);
  const hasTurnedAway =
    measureGainNm(waypoint) < -VICINITY_NM && measureGainNm(destination) > VICINITY_NM;
  return hasTurnedAway ? directNm : calculatePathNm([position, waypoint, destination]);
}
