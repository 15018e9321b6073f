import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? "onPrimary" : "textMuted"}
              isCentred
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
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button - 3,
    justifyContent: "center",
  },
  selected: { backgroundColor: colors.primary },
}));
