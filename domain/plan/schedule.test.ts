import {
  calculateSchedule,
  describeCalculation,
  getEarlyEtaWarning,
  getScheduleError,
} from "./schedule";
import { buildDraft } from "../../tests/support/planDrafts";
import { formatTime } from "../format/localTime";
import { formatZonedTime } from "../format/zonedTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../units";

const NOW = Date.parse("2027-06-12T10:00:00Z");

const overrideEta = (etaAt) => ({ etaOverride: { kind: "time", etaAt } });

describe("calculateSchedule", () => {
  it("is due one hour from now for 6 nm at 6 kn", () => {
    expect(calculateSchedule(buildDraft(), NOW).etaAt).toBe(NOW + HOUR_MS);
  });

  it("counts from a later departure", () => {
    const draft = buildDraft({ departureAt: NOW + DAY_MS });

    expect(calculateSchedule(draft, NOW).etaAt).toBe(NOW + DAY_MS + HOUR_MS);
  });

  it("counts from now once the chosen departure has passed", () => {
    const draft = buildDraft({ departureAt: NOW - 40 * MINUTE_MS });

    expect(calculateSchedule(draft, NOW)).toMatchObject({ departureAt: NOW, etaAt: NOW + HOUR_MS });
  });

  it("adds the return leg and the time on site for out and back", () => {
    const draft = buildDraft({ timeOnSiteMin: 180 }, { isOutAndBack: true });

    expect(calculateSchedule(draft, NOW).etaAt).toBe(NOW + 5 * HOUR_MS);
  });

  it("ignores the time on site for one way", () => {
    expect(calculateSchedule(buildDraft({ timeOnSiteMin: 180 }), NOW).etaAt).toBe(NOW + HOUR_MS);
  });

  it.each([
    ["0.5", 0.5],
    ["5,5", 5.5],
    ["60", 60],
  ])("accepts the speed %j", (speedText, speedKn) => {
    expect(calculateSchedule(buildDraft({ speedText }), NOW).speedKn).toBe(speedKn);
  });

  it.each(["", "0", "0.4", "60.1", "-6", "fast"])("returns null for the speed %j", (speedText) => {
    expect(calculateSchedule(buildDraft({ speedText }), NOW)).toBeNull();
  });

  it("is due at 13:30 in Auckland after leaving at 12:30", () => {
    const departureAt = Date.parse("2027-06-13T12:30:00+12:00");

    const { etaAt } = calculateSchedule(buildDraft({ departureAt }), NOW);

    expect(formatZonedTime(etaAt, "Pacific/Auckland", departureAt)).toMatch(/^13:30 /);
  });

  it("counts real hours across a clock change", () => {
    const now = Date.parse("2027-03-28T00:30:00Z");

    const { etaAt } = calculateSchedule(buildDraft(), now);

    expect(formatTime(etaAt, now)).toBe("02:30");
  });
});

describe("getScheduleError", () => {
  it.each([
    ["an ETA of now", overrideEta(NOW), /has passed/],
    ["an ETA beyond 30 days", overrideEta(NOW + 30 * DAY_MS + 1), /at most 30 days/],
    [
      "an ETA before the departure",
      { departureAt: NOW + DAY_MS, ...overrideEta(NOW + HOUR_MS) },
      /after your departure/,
    ],
  ])("refuses %s", (_description, overrides, expectedError) => {
    const schedule = calculateSchedule(buildDraft(overrides), NOW);

    expect(getScheduleError(schedule, NOW)).toMatch(expectedError);
  });

  it("accepts an ETA exactly 30 days ahead", () => {
    const schedule = calculateSchedule(buildDraft(overrideEta(NOW + 30 * DAY_MS)), NOW);

    expect(getScheduleError(schedule, NOW)).toBeNull();
  });
});

describe("getEarlyEtaWarning", () => {
  it("warns if the alert would precede the calculated arrival", () => {
    const schedule = calculateSchedule(buildDraft(overrideEta(NOW + 30 * MINUTE_MS)), NOW);

    expect(getEarlyEtaWarning(schedule, NOW)).toMatch(/arrive at 12:00/);
  });

  it("allows an ETA within the grace period of the calculated one", () => {
    const schedule = calculateSchedule(buildDraft(overrideEta(NOW + 50 * MINUTE_MS)), NOW);

    expect(getEarlyEtaWarning(schedule, NOW)).toBeNull();
  });
});

describe("describeCalculation", () => {
  it("shows the passage and the time on site separately", () => {
    const draft = buildDraft({ timeOnSiteMin: 90 }, { isOutAndBack: true });

    expect(describeCalculation(calculateSchedule(draft, NOW))).toBe(
      "12.0 nm at 6 kn is 2 h,\nplus 1 h 30 min on site",
    );
  });
});
