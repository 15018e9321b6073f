import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radii, spacing } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const KINDS = {
  emergency: {
    title: "Emergency",
    icon: "warning",
    fill: "emergency",
    accent: "onSolid",
    text: "onSolid",
  },
  assistance: {
    title: "Assistance",
    icon: "help-buoy",
    fill: "warningTint",
    accent: "warning",
    text: "text",
  },
} as const;

type Props = {
  kind: keyof typeof KINDS;
  description: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress(): void;
};

const ICON_SIZE = 34;

export function HelpChoice({ kind, description, isLoading, isDisabled, onPress }: Props) {
  const { colors } = useTheme();
  const { title, icon, fill, accent, text } = KINDS[kind];

  return (
    <Touchable
      aria-label={`${title}. ${description}`}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.choice, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator color={colors[accent]} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={accent} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="section" color={accent}>
          {title}
        </AppText>
        <AppText variant="secondary" color={text}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    padding: spacing.screen,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.card,
  },
  icon: { width: ICON_SIZE },
  text: { flex: 1 },
});
