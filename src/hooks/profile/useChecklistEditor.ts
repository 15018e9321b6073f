import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCloseScreen } from "./useCloseScreen";
import { saveChecklist } from "../../../api/checklist/saveChecklist";
import type { ChecklistItem } from "../../../domain/account/account";
import { checklistItemFormSchema } from "../../../domain/account/forms/checklistItemForm";
import { STARTER_CHECKLIST } from "../../../domain/account/starterChecklist";
import { useServices } from "../../store/ServicesContext";
import { useAccount } from "../account/useAccount";
import { useAccountMutation } from "../account/useAccountMutation";
import { useDiscardGuard } from "../common/useDiscardGuard";

export function useChecklistEditor() {
  const { platform } = useServices();
  const { checklist } = useAccount();
  const [editedItems, setItems] = useState<ChecklistItem[] | null>(null);
  const items = editedItems ?? checklist;
  const newItemForm = useForm({
    resolver: zodResolver(checklistItemFormSchema),
    defaultValues: { text: "" },
  });
  const save = useAccountMutation(saveChecklist);

  const hasChanges = newItemForm.formState.isDirty || editedItems !== null;
  useDiscardGuard(hasChanges && !save.isSuccess);
  useCloseScreen(save.isSuccess);

  const createItem = (text: string) => ({ id: platform.createId(), text });

  function appendItem({ text }: { text: string }): ChecklistItem[] {
    const newItems = [...items, createItem(text)];
    setItems(newItems);
    newItemForm.reset(undefined, { keepFieldsRef: true });
    return newItems;
  }

  const appendItemAndSave = newItemForm.handleSubmit((values) =>
    save.mutate({ items: appendItem(values) }),
  );

  /** Text that was typed but not yet added is saved as the last item. */
  function saveItems(): void {
    if (newItemForm.getValues("text").trim()) void appendItemAndSave();
    else save.mutate({ items });
  }

  return {
    items,
    hasChanges,
    newItemControl: newItemForm.control,
    save,
    setItems,
    focusNewItem: () => newItemForm.setFocus("text"),
    addTypedItem: newItemForm.handleSubmit(appendItem),
    addStarterItems: () => setItems(STARTER_CHECKLIST.map(createItem)),
    saveItems,
  };
}
