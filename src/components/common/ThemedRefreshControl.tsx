import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "../../theme/useTheme";

/** Forwards every prop, because on Android the scroll view passes itself as this control's child. */
export function ThemedRefreshControl(controlProps: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
