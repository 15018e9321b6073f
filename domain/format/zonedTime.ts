type Formatters = { time: Intl.DateTimeFormat; day: Intl.DateTimeFormat };

// Constructing a formatter costs about a hundred times more than using one.
const formattersByTimeZone = new Map<string, Formatters>();

function createFormatters(timeZone: string): Formatters {
  return {
    time: new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
      timeZoneName: "short",
    }),
    day: new Intl.DateTimeFormat("en-GB", { timeZone, day: "numeric", month: "short" }),
  };
}

function getFormatters(timeZone: string): Formatters {
  try {
    const formatters = formattersByTimeZone.get(timeZone) ?? createFormatters(timeZone);
    formattersByTimeZone.set(timeZone, formatters);
    return formatters;
  } catch {
    // The phone's zone can be missing from this runtime's database, which must not stop an alert.
    return createFormatters("UTC");
  }
}

/**
 * Formats a time for a reader who may be in another zone: `17:00 BST`, or `17:00 BST 12 Jun` when
 * it is not on the day of `now` in `timeZone`.
 */
export function formatZonedTime(instant: number, timeZone: string, now: number): string {
  const { time, day } = getFormatters(timeZone);
  const dayText = day.format(instant);
  return dayText === day.format(now) ? time.format(instant) : `${time.format(instant)} ${dayText}`;
}
