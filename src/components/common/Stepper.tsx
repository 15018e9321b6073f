import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { spacing } from "../../theme/metrics";

type Props = {
  /** A plural noun in lower case, as in "More persons on board". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tinted"
        color="primary"
        icon="remove"
        label={`Fewer ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        aria-live="polite"
        aria-label={`${formatValue(value)} ${label}`}
        variant="heading"
        isCentred
        isNumeric
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        variant="tinted"
        color="primary"
        icon="add"
        label={`More ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 36 },
});
