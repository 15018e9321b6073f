import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal, PortalProvider } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Sheet } from "./Sheet";
import { useBackButton } from "../../hooks/common/useBackButton";
import { spacing } from "../../theme/metrics";

type Props = { title: string; onClose(): void; children: ReactNode };

function renderBackdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/**
 * A sheet over the whole app, open while it is mounted and its screen is focused. `children` render
 * in a portal: they see the app's providers, but no provider of the screen.
 */
export function ModalSheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackButton(onClose);
  // The sheet moves only for its own inputs, so the screen's keyboard would cover it.
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {/* Hosts a sheet that this one opens, so that only the topmost is modal. */}
        <PortalProvider>
          <Sheet
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.sm}
            backdropComponent={renderBackdrop}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton
                    variant="plain"
                    color="textMuted"
                    icon="close"
                    label="Close"
                    onPress={onClose}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </Sheet>
        </PortalProvider>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, gap: spacing.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});
