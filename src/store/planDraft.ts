import { EMPTY_PLAN_DRAFT } from "../../domain/plan/planDraft";

export const INITIAL_PLAN_DRAFT_STATE = { draft: EMPTY_PLAN_DRAFT };
