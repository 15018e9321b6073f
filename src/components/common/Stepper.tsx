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
  onChange(value: number): void;
};

export function Stepper({ label, value, min, max, onChange }: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tinted"
        color="primary"
        icon="remove"
        label={`Fewer ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        aria-label={`${value} ${label}`}
        variant="heading"
        isCentred
        isNumeric
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        variant="tinted"
        color="primary"
        icon="add"
        label={`More ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 36 },
});
