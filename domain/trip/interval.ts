import * as z from "zod";

import { MINUTE_MS, SECOND_MS } from "../units";

/** 0 means continuous. */
export const INTERVALS_SEC = [0, 300, 600, 1800] as const;

export const intervalSecSchema = z.literal(INTERVALS_SEC);
export type IntervalSec = z.infer<typeof intervalSecSchema>;

export const CONTINUOUS_PERIOD_MS = 15 * SECOND_MS;

/** Returns the longest time between two reports at `intervalSec`. */
export function getReportPeriodMs(intervalSec: IntervalSec): number {
  return intervalSec === 0 ? CONTINUOUS_PERIOD_MS : intervalSec * SECOND_MS;
}

/** True once the next report is late by half a period plus 2 minutes. */
export function isPositionStale(ageMs: number, intervalSec: IntervalSec): boolean {
  return ageMs > 1.5 * getReportPeriodMs(intervalSec) + 2 * MINUTE_MS;
}

export function formatInterval(intervalSec: IntervalSec): string {
  return intervalSec === 0 ? "Continuous" : `${intervalSec / 60} min`;
}
