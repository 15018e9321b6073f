import { format } from "date-fns/format";

import type { PastTrip } from "./pastTrip";
import { calculateDistanceNm } from "../geo/geodesy";
import type { LatLng } from "../geo/latLng";
import { groupBy } from "../groupBy";
import type { Route } from "../trip/sailPlan";
import type { SailPlanTrip } from "../trip/trip";

/** Two taps on the same harbour never give the same coordinates. */
const SAME_POINT_RADIUS_NM = 0.25;

const TRIP_COUNT_BEFORE_REVIEW = 3;

/** Returns each trip once, newest first. A trip in both lists is taken from `preferred`. */
export function mergeTrips(preferred: PastTrip[], others: PastTrip[]): PastTrip[] {
  const preferredIds = new Set(preferred.map(({ trip }) => trip.id));
  return [...preferred, ...others.filter(({ trip }) => !preferredIds.has(trip.id))].sort(
    (first, second) => second.trip.startedAt - first.trip.startedAt,
  );
}

export function omitTrip(trips: PastTrip[], tripId: string): PastTrip[] {
  return trips.filter(({ trip }) => trip.id !== tripId);
}

export type MonthSection = { key: string; distanceNm: number; data: PastTrip[] };

/** Keeps the order of `trips`. A section's `key` is its month, such as `June 2027`. */
export function groupTripsByMonth(trips: PastTrip[]): MonthSection[] {
  const tripsByMonth = groupBy(trips, ({ trip }) => format(trip.startedAt, "MMMM yyyy"));
  return [...tripsByMonth].map(([key, data]) => ({
    key,
    distanceNm: data.reduce((totalNm, { summary }) => totalNm + summary.distanceNm, 0),
    data,
  }));
}

function isSamePoint(first: LatLng | null, second: LatLng | null): boolean {
  if (!first || !second) return first === second;
  return calculateDistanceNm(first, second) <= SAME_POINT_RADIUS_NM;
}

function isSameRoute(first: Route, second: Route): boolean {
  return (
    isSamePoint(first.start, second.start) &&
    isSamePoint(first.waypoint, second.waypoint) &&
    isSamePoint(first.destination, second.destination)
  );
}

/** Returns the first sail plan in `trips` for each route. */
export function selectDistinctPlans(trips: PastTrip[]): SailPlanTrip[] {
  const plans = trips.map(({ trip }) => trip).filter((trip) => trip.mode === "sailPlan");
  return plans.filter((plan) => plans.find((other) => isSameRoute(plan, other)) === plan);
}

/** True if the server confirms that `tripId` and at least two other trips never went overdue. */
export function isReviewDue(trips: PastTrip[], tripId: string): boolean {
  const onTimeTrips = trips.filter(({ wasOverdue }) => wasOverdue === false);
  return (
    onTimeTrips.length >= TRIP_COUNT_BEFORE_REVIEW &&
    onTimeTrips.some(({ trip }) => trip.id === tripId)
  );
}
