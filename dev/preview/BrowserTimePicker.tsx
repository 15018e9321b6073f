import { parse } from "date-fns/parse";

import { formatClockTime } from "../../domain/format/localTime";
import type { TimePickerProps } from "../../src/services/componentTypes";
import { useTheme } from "../../src/theme/useTheme";

export function BrowserTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  const { colors } = useTheme();
  return (
    <label
      className="time-picker"
      style={{ color: colors.primary, background: colors.primaryTint }}
    >
      {formatClockTime(value)}
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={formatClockTime(value)}
        onChange={({ target }) =>
          target.value && onChange(parse(target.value, "HH:mm", value).getTime())
        }
        onClick={({ currentTarget }) => currentTarget.showPicker()}
      />
    </label>
  );
}
