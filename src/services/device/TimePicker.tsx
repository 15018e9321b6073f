import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { formatClockTime } from "../../../domain/format/localTime";
import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import type { TimePickerProps } from "../componentTypes";

/** iOS has a compact system control; Android has only a dialog, which this button opens. */
export function TimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const pickerProps = {
    mode: "time",
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  } as const;

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale="en-GB"
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        style={styles.compact}
      />
    );
  }

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${formatClockTime(value)}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.button}
    >
      <AppText variant="bodyStrong" color="primary" isNumeric>
        {formatClockTime(value)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  compact: { marginRight: spacing.sm },
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    justifyContent: "center",
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
}));
