import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";

type Props = { children: ReactNode };

/** The content of a MapScreen's sheet. It scrolls when it is taller than the screen allows. */
export function MapSheetContent({ children }: Props) {
  return (
    <BottomSheetScrollView>
      <View style={styles.content}>{children}</View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 120,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
});
