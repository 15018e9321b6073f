import { HOUR_MS, MINUTE_MS } from "../units";
import { formatAge, formatDuration } from "./duration";
import { formatTime } from "./localTime";
import { formatFirstNames } from "./words";
import { formatZonedTime } from "./zonedTime";

const NOW = Date.parse("2027-06-12T10:00:00Z");

it.each([
  [28 * MINUTE_MS, "28 min"],
  [68 * MINUTE_MS, "1 h 8 min"],
  [6 * HOUR_MS, "6 h"],
  [54 * HOUR_MS, "2 d 6 h"],
])("formats %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it("formats a negative age as just now", () => {
  expect(formatAge(-3000)).toBe("just now");
});

it.each([
  [6, "17:00"],
  [24, "11:00 tomorrow"],
  [48, "11:00 on Mon 14 June"],
])("formats a time %i hours ahead as %s", (hours, expected) => {
  expect(formatTime(NOW + hours * HOUR_MS, NOW)).toBe(expected);
});

it("names the zone on each side of a clock change", () => {
  const changeAt = Date.parse("2027-10-31T01:00:00Z");

  const times = [-30, 30].map((minutes) =>
    formatZonedTime(changeAt + minutes * MINUTE_MS, "Europe/London", changeAt),
  );

  expect(times).toEqual(["01:30 BST", "01:30 GMT"]);
});

it("names the day when it differs in the given zone", () => {
  expect(formatZonedTime(NOW + 3 * HOUR_MS, "Pacific/Auckland", NOW)).toMatch(/^01:00 \S+ 13 Jun$/);
});

it("uses UTC for an unknown zone", () => {
  expect(formatZonedTime(NOW, "Mars/Olympus", NOW)).toBe("10:00 UTC");
});

it("lists first names", () => {
  expect(formatFirstNames([{ name: "Sam Marsh" }, { name: "Priya Nair" }, { name: "Lee" }])).toBe(
    "Sam, Priya and Lee",
  );
});
