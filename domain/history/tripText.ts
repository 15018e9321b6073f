import { format } from "date-fns/format";
import { getYear } from "date-fns/getYear";

import { formatClockTime, formatDay } from "../format/localTime";
import { formatRouteTitle } from "../trip/sailPlan";
import type { Trip } from "../trip/trip";
import { DAY_MS, MINUTE_MS } from "../units";

export function getTripDurationMs({ startedAt, endedAt, latestFix }: Trip): number {
  return Math.max(0, (endedAt ?? latestFix?.recordedAt ?? startedAt) - startedAt);
}

/** A track-only trip has no route, so it is named after the hour of its start. */
export function formatTripTitle(trip: Trip): string {
  if (trip.mode === "sailPlan") return formatRouteTitle(trip);
  const hour = new Date(trip.startedAt).getHours();
  if (hour < 4 || hour >= 22) return "Night trip";
  if (hour < 12) return "Morning trip";
  return hour < 17 ? "Afternoon trip" : "Evening trip";
}

export function formatTripVessel(trip: Trip): string {
  return trip.mode === "sailPlan" ? trip.vessel.name : "Track only";
}

/** Example: `Sat 12 June · Tern · 2 on board`. It names the year unless that is the year of `now`. */
export function formatTripSubtitle(trip: Trip, now: number): string {
  const year = getYear(trip.startedAt);
  const day = formatDay(trip.startedAt);
  const parts = [year === getYear(now) ? day : `${day} ${year}`, formatTripVessel(trip)];
  if (trip.mode === "sailPlan") parts.push(`${trip.personsOnBoard} on board`);
  return parts.join(" · ");
}

/** Examples: `28` `min`, `1:22` `h`. */
export function formatDurationReadout(durationMs: number): { value: string; unit: string } {
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes < 60) return { value: String(minutes), unit: "min" };
  return {
    value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`,
    unit: "h",
  };
}

/** Examples: `16:32`, or `12 Jun 16:32` if the track is long enough for a time to occur twice. */
export function formatReplayTime(instant: number, trackDurationMs: number): string {
  const time = formatClockTime(instant);
  return trackDurationMs < DAY_MS ? time : `${format(instant, "d MMM")} ${time}`;
}
