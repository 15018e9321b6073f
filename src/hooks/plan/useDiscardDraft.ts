import { isDraftInProgress } from "../../../domain/plan/planDraft";
import { INITIAL_PLAN_DRAFT_STATE } from "../../store/planDraft";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";

/** Returns a function that clears the draft, and resolves to false if the user keeps it instead. */
export function useDiscardDraft(): () => Promise<boolean> {
  const { dialogs } = useServices();
  const { planDraft } = useUserStores();

  return async function discardDraft() {
    if (isDraftInProgress(planDraft.getState().draft)) {
      const isConfirmed = await dialogs.askConfirmation({
        title: "Discard your unfinished plan?",
        message: "If you keep it, you can continue it from Home.",
        confirmLabel: "Discard",
        cancelLabel: "Keep it",
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    planDraft.setState(INITIAL_PLAN_DRAFT_STATE);
    return true;
  };
}
