export const INITIAL_PLAN_DRAFT_STATE = { draft: null };
