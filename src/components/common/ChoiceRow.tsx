import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { sizes, spacing } from "../../theme/metrics";

type Props = {
  role: "radio" | "checkbox";
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress(): void;
};

const ICONS = {
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
} as const;

/** A radio button or a checkbox that fills a row of a ListCard. */
export function ChoiceRow({ role, title, subtitle, isChecked, onPress }: Props) {
  return (
    <Touchable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={26}
        color={isChecked ? "primary" : "textMuted"}
      />
      <View style={styles.text}>
        <AppText variant={subtitle ? "bodyStrong" : "body"}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
