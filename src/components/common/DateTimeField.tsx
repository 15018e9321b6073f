import { isSameDay } from "date-fns/isSameDay";
import { useState } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { CalendarSheet } from "./CalendarSheet";
import { FieldMessage } from "./FieldMessage";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { formatDay } from "../../../domain/format/localTime";
import { LIMITS } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/units";
import { useNow } from "../../hooks/common/useNow";
import { useServices } from "../../store/ServicesContext";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props = {
  label: string;
  value: number;
  error?: string;
  hint?: string;
  onChange(value: number): void;
};

/** Picks an instant from today to the ETA limit: the day in a calendar sheet, the time with the system picker. */
export function DateTimeField({ label, value, error, hint, onChange }: Props) {
  const styles = useStyles();
  const { TimePicker } = useServices().components;
  const now = useNow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayText = isSameDay(value, now) ? "Today" : formatDay(value);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondaryStrong">
        {label}
      </AppText>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label} day, ${dayText}`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.day}
        >
          <Icon name="calendar-outline" size={20} color="primary" />
          <AppText variant="bodyStrong" style={styles.dayText}>
            {dayText}
          </AppText>
        </Touchable>
        <TimePicker accessibilityLabel={`${label} time`} value={value} onChange={onChange} />
      </View>
      <FieldMessage error={error} hint={hint} />
      {isCalendarOpen && (
        <CalendarSheet
          title={`${label} day`}
          value={value}
          earliest={now}
          latest={now + LIMITS.etaDaysAhead * DAY_MS}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  day: {
    flex: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  dayText: { flexShrink: 1 },
}));
