import { type ComponentProps, type ReactNode, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FooterGradient } from "./FooterGradient";
import { ScreenFrame } from "./ScreenFrame";
import { spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props = {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>["ref"];
  children: ReactNode;
};

/** A scrolling screen that keeps the focused input and its error above the keyboard and the footer. */
export function Screen({ header, footer, refreshControl, scrollRef, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <FooterGradient color="background" height={spacing.xl} />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    gap: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
}));
