import { HOUR_MS, MINUTE_MS } from "../units";

export const GRACE_PERIOD_MS = 15 * MINUTE_MS;

type EtaInput = { departureAt: number; routeNm: number; speedKn: number; timeOnSiteMin?: number };

export function calculateEta({
  departureAt,
  routeNm,
  speedKn,
  timeOnSiteMin = 0,
}: EtaInput): number {
  return Math.round(departureAt + (routeNm / speedKn) * HOUR_MS + timeOnSiteMin * MINUTE_MS);
}

/** Returns the instant after which the contacts are texted. */
export function calculateAlertAt(etaAt: number): number {
  return etaAt + GRACE_PERIOD_MS;
}

export function isOverdue(etaAt: number, now: number): boolean {
  return now > calculateAlertAt(etaAt);
}

/** Counts from `now` once `etaAt` has passed, so that the result is always in the future. */
export function calculateExtendedEta(etaAt: number, extensionMs: number, now: number): number {
  return Math.max(etaAt, now) + extensionMs;
}
