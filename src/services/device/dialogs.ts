import { Alert } from "react-native";

import type { DialogService } from "../types";

export const dialogs: DialogService = {
  askConfirmation: ({ title, message, confirmLabel, cancelLabel = "Cancel", isDestructive }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        // Android dismisses an alert without a button press when another one opens.
        { onDismiss: () => resolve(false) },
      ),
    ),
  showMessage: (title, message) =>
    new Promise((resolve) =>
      Alert.alert(title, message, [{ text: "OK", onPress: () => resolve() }], {
        onDismiss: resolve,
      }),
    ),
};
