import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/colors";
import { radii, sizes, spacing } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

const VARIANTS = {
  primary: { fill: "primary", content: "onPrimary", hasShadow: true },
  secondary: { fill: "primaryTint", content: "primary", hasShadow: false },
  neutral: { fill: "text", content: "background", hasShadow: false },
  destructive: { fill: "dangerTint", content: "danger", hasShadow: false },
  emergency: { fill: "emergency", content: "onSolid", hasShadow: true },
  plain: { fill: null, content: "primary", hasShadow: false },
} satisfies Record<string, { fill: ColorName | null; content: ColorName; hasShadow: boolean }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  isDisabled,
  style,
}: Props) {
  const { colors, isDark } = useTheme();
  const { fill, content, hasShadow } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        fill && hasShadow && !isDark && { boxShadow: `0 4px 10px ${colors[fill]}4D` },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText variant="bodyStrong" color={content} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
