import { LIMITS } from "../../../domain/limits";
import { ChoiceRow } from "../../components/common/ChoiceRow";
import { IconButton } from "../../components/common/IconButton";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { TextField } from "../../components/common/TextField";
import { StepFooter } from "../../components/plan/StepFooter";
import { useAccount } from "../../hooks/account/useAccount";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";
import type { ScreenProps } from "../../navigation/types";
import { useServices } from "../../store/ServicesContext";

export function PlanChecklistScreen({ navigation }: ScreenProps<"PlanChecklist">) {
  const { haptics } = useServices();
  const { checklist } = useAccount();
  const { draft, updateDraft } = usePlanDraft();
  const { checkedItemIds } = draft;
  const handleEditPress = () => navigation.navigate("ChecklistEditor");

  function handleItemPress(itemId: string) {
    haptics.playFeedback("selection");
    updateDraft({
      checkedItemIds: checkedItemIds.includes(itemId)
        ? checkedItemIds.filter((id) => id !== itemId)
        : [...checkedItemIds, itemId],
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          trailing={
            <IconButton icon="create-outline" label="Edit checklist" onPress={handleEditPress} />
          }
        />
      }
      footer={<StepFooter />}
    >
      <ScreenTitle
        title="Ready to go?"
        description="Tick what you’ve checked. You can start without ticking everything."
      />
      <ListCard>
        {checklist.map(({ id, text }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={text}
            isChecked={checkedItemIds.includes(id)}
            onPress={() => handleItemPress(id)}
          />
        ))}
        {checklist.length === 0 && (
          <ListRow
            icon="add"
            title="Make a checklist"
            subtitle="Things to check before every trip"
            onPress={handleEditPress}
          />
        )}
      </ListCard>
      <TextField
        label="Note for rescuers (optional)"
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        placeholder="Your car and where it’s parked, your launch site, what you’re wearing"
        hint="If you’re overdue, your contacts can pass this on."
        maxLength={LIMITS.noteLength}
        multiline
      />
    </Screen>
  );
}
