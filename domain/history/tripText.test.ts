import { buildTripLog } from "./tripLog";
import { formatDurationReadout, formatTripSubtitle } from "./tripText";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../units";

const startedAt = Date.parse("2027-06-12T10:00:00+01:00");
const trip = { mode: "trackOnly", startedAt, endedAt: startedAt + 2 * HOUR_MS };

describe("formatDurationReadout", () => {
  it.each([
    [28, "28", "min"],
    [59.7, "1:00", "h"],
    [4295, "71:35", "h"],
  ])("shows %d minutes as %s %s", (minutes, value, unit) => {
    expect(formatDurationReadout(minutes * MINUTE_MS)).toEqual({ value, unit });
  });
});

describe("formatTripSubtitle", () => {
  it("names the year of a trip from an earlier year", () => {
    expect(formatTripSubtitle(trip, startedAt + 365 * DAY_MS)).toBe(
      "Sat 12 June 2027 · Track only",
    );
  });
});

describe("buildTripLog", () => {
  it.each([
    ["personsOnBoard", 2, 3, "From 2 to 3"],
    ["etaAt", startedAt + HOUR_MS, startedAt + DAY_MS, "From 11:00 to 10:00 on Sun 13 June"],
    [
      "destination",
      { lat: 50, lon: -1, name: "Cowes" },
      { lat: 50.5, lon: -1.5, name: null },
      "From Cowes to 50°30.000′N 001°30.000′W",
    ],
  ])("describes a change of %s", (field, from, to, description) => {
    const change = {
      field,
      oldValue: JSON.stringify(from),
      newValue: JSON.stringify(to),
      changedAt: startedAt + 30 * MINUTE_MS,
    };

    const [, entry] = buildTripLog({ trip, planChanges: [change] }, []);

    expect(entry).toMatchObject({ kind: field, time: "10:30", description });
  });
});
