import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A single choice among short options that wrap. */
export function ChipGroup<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {option.icon && (
              <Icon name={option.icon} size={18} color={isSelected ? "onPrimary" : "primary"} />
            )}
            <AppText
              variant="secondaryStrong"
              color={isSelected ? "onPrimary" : "text"}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
