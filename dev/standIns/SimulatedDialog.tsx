import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { PhoneStore } from "./phoneState";
import { AppText } from "../../src/components/common/AppText";
import { Touchable } from "../../src/components/common/Touchable";
import { createThemedStyles } from "../../src/theme/useTheme";

type Props = { store: PhoneStore };

/** Stands in for the system alert. */
export function SimulatedDialog({ store }: Props) {
  const styles = useStyles();
  const dialog = useStore(store, (state) => state.dialog);
  if (!dialog) return null;

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={dialog.title}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <View style={styles.dialog}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" isCentred>
            {dialog.title}
          </AppText>
          <AppText variant="secondary" isCentred>
            {dialog.message}
          </AppText>
        </View>
        <Touchable style={styles.button} onPress={() => dialog.submitAnswer(true)}>
          <AppText variant="bodyStrong" color={dialog.isDestructive ? "danger" : "primary"}>
            {dialog.confirmLabel}
          </AppText>
        </Touchable>
        {dialog.cancelLabel && (
          <Touchable style={styles.button} onPress={() => dialog.submitAnswer(false)}>
            <AppText color="primary">{dialog.cancelLabel}</AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: `${colors.scrim}80`,
  },
  dialog: { width: 280, borderRadius: 16, backgroundColor: colors.surface },
  text: { padding: 20, gap: 4 },
  button: {
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
