import { StepperCard } from "./StepperCard";
import { LIMITS } from "../../../domain/limits";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";

export function PersonsOnBoardCard() {
  const { draft, updateDraft } = usePlanDraft();
  return (
    <StepperCard
      title="Persons on board"
      subtitle="Including you"
      label="persons on board"
      value={draft.personsOnBoard}
      {...LIMITS.personsOnBoard}
      onChange={(personsOnBoard) => updateDraft({ personsOnBoard })}
    />
  );
}
