import { format } from "date-fns/format";
import { set } from "date-fns/set";
import type { DateData } from "react-native-calendars";
// The package's index also bundles its agenda and timeline, moment and the whole of lodash.
import Calendar from "react-native-calendars/src/calendar";

import { Icon } from "./Icon";
import { ModalSheet } from "./ModalSheet";
import { useTheme } from "../../theme/useTheme";

type Props = {
  title: string;
  /** An instant. `onChange` receives the same time on the chosen day. */
  value: number;
  earliest: number;
  latest: number;
  onChange(value: number): void;
  onClose(): void;
};

const formatIsoDate = (instant: number) => format(instant, "yyyy-MM-dd");

export function CalendarSheet({ title, value, earliest, latest, onChange, onClose }: Props) {
  const { colors } = useTheme();

  function handleDayPress({ year, month, day }: DateData) {
    onChange(set(value, { year, month: month - 1, date: day }).getTime());
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <Calendar
        // Calendar reads its theme only when it mounts.
        key={colors.surface}
        firstDay={1}
        current={formatIsoDate(value)}
        minDate={formatIsoDate(earliest)}
        maxDate={formatIsoDate(latest)}
        markedDates={{ [formatIsoDate(value)]: { selected: true } }}
        disableAllTouchEventsForDisabledDays
        onDayPress={handleDayPress}
        renderArrow={(direction) => (
          <Icon name={direction === "left" ? "chevron-back" : "chevron-forward"} color="primary" />
        )}
        theme={{
          calendarBackground: colors.surface,
          monthTextColor: colors.text,
          dayTextColor: colors.text,
          textSectionTitleColor: colors.textMuted,
          textDisabledColor: `${colors.textMuted}66`,
          todayTextColor: colors.primary,
          selectedDayBackgroundColor: colors.primary,
          selectedDayTextColor: colors.onPrimary,
          textMonthFontWeight: "800",
          textDayFontWeight: "600",
        }}
      />
    </ModalSheet>
  );
}
