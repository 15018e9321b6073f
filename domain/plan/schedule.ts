import { calculateRouteNm, resolveRoute } from "./draftRoute";
import { getEtaError } from "./etaError";
import type { PlanDraft } from "./planDraft";
import { formatDuration } from "../format/duration";
import { formatTime } from "../format/localTime";
import { formatMeasurement } from "../format/words";
import { parseDecimal } from "../input/parseDecimal";
import { LIMITS } from "../limits";
import { calculateEta, isOverdue } from "../trip/eta";
import { type SailPlan, sailPlanSchema } from "../trip/sailPlan";
import { HOUR_MS, MINUTE_MS } from "../units";

export type Schedule = Pick<SailPlan, "departureAt" | "etaAt" | "speedKn" | "timeOnSiteMin"> & {
  routeNm: number;
  /** Equals `etaAt` unless the draft overrides it. */
  calculatedEtaAt: number;
};

export const SPEED_ERROR = `Enter a speed between ${LIMITS.speedKn.min} and ${LIMITS.speedKn.max} knots.`;

/** A departure that has passed becomes `now`: an ETA counted from it would alert too early. */
function resolveDeparture({ departureAt }: PlanDraft, now: number): number {
  return Math.max(departureAt ?? now, now);
}

function resolveEtaOverride({ etaOverride }: PlanDraft, departureAt: number): number | null {
  if (!etaOverride) return null;
  return etaOverride.kind === "time" ? etaOverride.etaAt : departureAt + etaOverride.durationMs;
}

/** Returns the times that Start would register at `now`, or null without a route and a valid speed. */
export function calculateSchedule(draft: PlanDraft, now: number): Schedule | null {
  const route = resolveRoute(draft.route);
  const speed = sailPlanSchema.shape.speedKn.safeParse(parseDecimal(draft.speedText));
  if (!route || !speed.success) return null;

  const etaInput = {
    departureAt: resolveDeparture(draft, now),
    routeNm: calculateRouteNm(route),
    speedKn: speed.data,
    timeOnSiteMin: draft.route.isOutAndBack ? draft.timeOnSiteMin : 0,
  };
  const calculatedEtaAt = calculateEta(etaInput);
  const etaAt = resolveEtaOverride(draft, etaInput.departureAt) ?? calculatedEtaAt;
  return { ...etaInput, calculatedEtaAt, etaAt };
}

/** Returns the user-facing reason why the schedule cannot start at `now`, or null if it can. */
export function getScheduleError({ departureAt, etaAt }: Schedule, now: number): string | null {
  const orderError = etaAt > departureAt ? null : "Your ETA must be after your departure.";
  return getEtaError(etaAt, now) ?? orderError;
}

/** Returns a user-facing warning if the boat would be overdue before it arrives at the planned speed. */
export function getEarlyEtaWarning(schedule: Schedule, now: number): string | null {
  const { etaAt, calculatedEtaAt, speedKn } = schedule;
  if (!isOverdue(etaAt, calculatedEtaAt)) return null;
  return `At ${speedKn} kn you’d arrive at ${formatTime(calculatedEtaAt, now)}, after your contacts are texted.`;
}

/** Example: `19.0 nm at 6 kn is 3 h 10 min`, with any time on site on a second line. */
export function describeCalculation({ routeNm, speedKn, timeOnSiteMin }: Schedule): string {
  const durationText = formatDuration((routeNm / speedKn) * HOUR_MS);
  const passageText = `${formatMeasurement(routeNm)} nm at ${speedKn} kn is ${durationText}`;
  if (timeOnSiteMin === 0) return passageText;
  return `${passageText},\nplus ${formatDuration(timeOnSiteMin * MINUTE_MS)} on site`;
}

/** Example: `Leaving now · 1 h 20 min · 6 kn`. */
export function describeSchedule({ departureAt, etaAt, speedKn }: Schedule, now: number): string {
  const departureText = departureAt > now ? `at ${formatTime(departureAt, now)}` : "now";
  const durationText = etaAt > departureAt ? ` · ${formatDuration(etaAt - departureAt)}` : "";
  return `Leaving ${departureText}${durationText} · ${speedKn} kn`;
}
