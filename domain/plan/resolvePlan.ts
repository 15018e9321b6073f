import { resolveRoute } from "./draftRoute";
import type { PlanDraft } from "./planDraft";
import { calculateSchedule, getScheduleError, SPEED_ERROR } from "./schedule";
import type { Account } from "../account/account";
import type { Vessel } from "../account/vessel";
import type { SailPlan } from "../trip/sailPlan";

/** `message` is user-facing. */
export type PlanError = { field: "vessel" | "route" | "eta"; message: string };

type ResolvedPlan = { plan: SailPlan; vessel: Vessel; checkedItemIds: string[] };

/** Returns null if the vessel has been deleted. Rescuers search for it, so no other one stands in. */
export function findDraftVessel(draft: PlanDraft, { vessels }: Account): Vessel | null {
  return vessels.find(({ id }) => id === draft.vesselId) ?? null;
}

/** Omits the items that have been deleted from the checklist. */
export function listCheckedItemIds(draft: PlanDraft, { checklist }: Account): string[] {
  return checklist.map(({ id }) => id).filter((id) => draft.checkedItemIds.includes(id));
}

/** Returns the plan that starting `draft` at `now` registers, or the first error that prevents it. */
export function resolvePlan(
  draft: PlanDraft,
  account: Account,
  now: number,
): ResolvedPlan | { error: PlanError } {
  const vessel = findDraftVessel(draft, account);
  if (!vessel)
    return {
      error: { field: "vessel", message: "This plan’s vessel has been deleted." },
    };

  const route = resolveRoute(draft.route);
  if (!route) return { error: { field: "route", message: "Set a start and a destination." } };

  const schedule = calculateSchedule(draft, now);
  if (!schedule) return { error: { field: "eta", message: SPEED_ERROR } };
  const scheduleError = getScheduleError(schedule, now);
  if (scheduleError) return { error: { field: "eta", message: scheduleError } };

  const { routeNm, calculatedEtaAt, ...timing } = schedule;
  const plan: SailPlan = {
    ...route,
    ...timing,
    vesselId: vessel.id,
    activity: draft.activity,
    personsOnBoard: draft.personsOnBoard,
    note: draft.note.trim(),
  };
  return { plan, vessel, checkedItemIds: listCheckedItemIds(draft, account) };
}
