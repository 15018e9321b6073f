import { type DraftRoute, EMPTY_DRAFT_ROUTE, listDraftPoints } from "./draftRoute";
import type { Activity } from "../trip/sailPlan";

type EtaOverride =
  /** Chosen by the user. */
  | { kind: "time"; etaAt: number }
  /** Copied from a past plan, and counted from the departure. */
  | { kind: "duration"; durationMs: number };

/** What the user has entered in the planner. It is persisted, so it holds nothing derived from the time. */
export type PlanDraft = {
  vesselId: string | null;
  activity: Activity;
  personsOnBoard: number;
  route: DraftRoute;
  /** Null is the moment of Start. */
  departureAt: number | null;
  /** In knots, as typed. */
  speedText: string;
  /** Counts only while the route is out and back. */
  timeOnSiteMin: number;
  etaOverride: EtaOverride | null;
  checkedItemIds: string[];
  note: string;
  /** False while the draft holds only defaults or a copy of a past plan. */
  isEdited: boolean;
};

export const EMPTY_PLAN_DRAFT: PlanDraft = {
  vesselId: null,
  activity: "other",
  personsOnBoard: 1,
  route: EMPTY_DRAFT_ROUTE,
  departureAt: null,
  speedText: "",
  timeOnSiteMin: 0,
  etaOverride: null,
  checkedItemIds: [],
  note: "",
  isEdited: false,
};

const DURATION_INPUTS = ["route", "speedText", "timeOnSiteMin"] as const;

/** Applies `changes`. A past plan's duration no longer holds once one of its inputs changes. */
export function applyDraftChanges(draft: PlanDraft, changes: Partial<PlanDraft>): PlanDraft {
  const isDurationStale =
    draft.etaOverride?.kind === "duration" && DURATION_INPUTS.some((field) => field in changes);
  const etaOverride = isDurationStale ? null : draft.etaOverride;
  return { ...draft, etaOverride, ...changes, isEdited: true };
}

/** True if discarding the draft would lose the user's work on a route. */
export function isDraftInProgress(draft: PlanDraft): boolean {
  return draft.isEdited && listDraftPoints(draft.route).length > 0;
}
