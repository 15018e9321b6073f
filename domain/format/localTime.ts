import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

/** Example: `17:00`, in the device's time zone, like every function of this module. */
export function formatClockTime(instant: number): string {
  return format(instant, "HH:mm");
}

/** Example: `Sat 12 June`. */
export function formatDay(instant: number): string {
  return format(instant, "EEE d MMMM");
}

/** Names the day unless it is the day of `now`: `17:00`, `17:00 tomorrow`, `17:00 on Sat 12 June`. */
export function formatTime(instant: number, now: number): string {
  const time = formatClockTime(instant);
  switch (differenceInCalendarDays(instant, now)) {
    case 0:
      return time;
    case 1:
      return `${time} tomorrow`;
    case -1:
      return `${time} yesterday`;
    default:
      return `${time} on ${formatDay(instant)}`;
  }
}
