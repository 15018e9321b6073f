import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useServices } from "../../store/ServicesContext";

/** Asks before Back, a swipe or Android's back button discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await dialogs.askConfirmation({
      title: "Discard changes?",
      message: "What you’ve entered here hasn’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
