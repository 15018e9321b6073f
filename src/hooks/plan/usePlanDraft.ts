import { useStore } from "zustand";

import { applyDraftChanges, type PlanDraft } from "../../../domain/plan/planDraft";
import { useUserStores } from "../../store/UserStoresContext";

export function usePlanDraft() {
  const { planDraft } = useUserStores();
  const draft = useStore(planDraft, (state) => state.draft);

  function updateDraft(changes: Partial<PlanDraft>): void {
    planDraft.setState((state) => ({ draft: applyDraftChanges(state.draft, changes) }));
  }

  return { draft, updateDraft };
}
