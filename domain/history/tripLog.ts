import { isSameDay } from "date-fns/isSameDay";

import type { TripDetail } from "./pastTrip";
import { formatClockTime, formatDay } from "../format/localTime";
import { formatDegreesMinutes } from "../geo/formatPosition";
import type { Fix } from "../track/fix";
import type { PlanChange } from "../trip/planChange";
import { routePointSchema } from "../trip/sailPlan";

export type TripLogEntry = {
  id: string;
  kind: "start" | PlanChange["field"] | "end";
  time: string;
  description: string;
};

/** Names the day unless it is the day of `startedAt`. "Tomorrow" would be wrong in a past trip. */
export function formatLogTime(instant: number, startedAt: number): string {
  const time = formatClockTime(instant);
  return isSameDay(instant, startedAt) ? time : `${time} on ${formatDay(instant)}`;
}

function formatPlanValue(field: PlanChange["field"], json: string, startedAt: number): string {
  if (field === "personsOnBoard") return json;
  if (field === "etaAt") return formatLogTime(Number(json), startedAt);
  const destination = routePointSchema.parse(JSON.parse(json));
  return destination.name ?? formatDegreesMinutes(destination);
}

/** Returns the trip's start, plan changes and end in the skipper's words, oldest first. */
export function buildTripLog(
  { trip, planChanges }: Pick<TripDetail, "trip" | "planChanges">,
  fixes: readonly Fix[],
): TripLogEntry[] {
  const { startedAt, endedAt } = trip;

  function describeEndpoint(kind: "start" | "end", instant: number, fix?: Fix): TripLogEntry {
    const description = fix ? formatDegreesMinutes(fix) : "No position recorded";
    return { id: kind, kind, time: formatLogTime(instant, startedAt), description };
  }

  function describeChange({ id, field, oldValue, newValue, changedAt }: PlanChange): TripLogEntry {
    const [from, to] = [oldValue, newValue].map((json) => formatPlanValue(field, json, startedAt));
    const time = formatLogTime(changedAt, startedAt);
    return { id, kind: field, time, description: `From ${from} to ${to}` };
  }

  return [
    describeEndpoint("start", startedAt, fixes[0]),
    ...planChanges.map(describeChange),
    ...(endedAt === null ? [] : [describeEndpoint("end", endedAt, fixes.at(-1))]),
  ];
}
