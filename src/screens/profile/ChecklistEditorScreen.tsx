import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";

import { LIMITS } from "../../../domain/limits";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { FormTextField } from "../../components/common/FormTextField";
import { IconButton } from "../../components/common/IconButton";
import { getNextKeyProps } from "../../components/common/inputProps";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { SortableChecklist } from "../../components/profile/SortableChecklist";
import { useChecklistEditor } from "../../hooks/profile/useChecklistEditor";

export function ChecklistEditorScreen() {
  const editor = useChecklistEditor();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const isFull = editor.items.length >= LIMITS.checklistItems;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="Checklist"
          trailing={
            !isFull && (
              <IconButton
                icon="add"
                color="primary"
                label="Write a new item"
                onPress={editor.focusNewItem}
              />
            )
          }
        />
      }
      footer={
        <SubmitButton
          label="Save checklist"
          errorTitle="Not saved"
          mutation={editor.save}
          isDisabled={!editor.hasChanges}
          onPress={editor.saveItems}
        />
      }
    >
      {editor.items.length === 0 ? (
        <EmptyState
          illustration="checklist"
          title="No items yet"
          message="List what you check before setting off, and tick it off in each sail plan."
          action={{ label: "Use the starter list", onPress: editor.addStarterItems }}
        />
      ) : (
        <>
          <AppText color="textMuted">
            You tick these off in each sail plan. Drag an item to reorder it, or tap it to edit.
          </AppText>
          <SortableChecklist
            items={editor.items}
            scrollRef={scrollRef}
            onChange={editor.setItems}
          />
        </>
      )}
      {!isFull ? (
        <>
          <FormTextField
            control={editor.newItemControl}
            name="text"
            label="New item"
            {...getNextKeyProps(editor.addTypedItem)}
          />
          <Button variant="secondary" icon="add" label="Add item" onPress={editor.addTypedItem} />
        </>
      ) : (
        <Notice
          tone="primary"
          title="Your list is full"
          message={`It can hold ${LIMITS.checklistItems} items. Remove one to add another.`}
        />
      )}
    </Screen>
  );
}
