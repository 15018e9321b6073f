import { Accuracy, ActivityType } from "expo-location";

import { buildTaskOptions, toFix, toLocationAccess } from "./locationMapping";

function buildLocation(coords = {}, timestamp = 1812794400000) {
  return {
    timestamp,
    coords: { latitude: 50.76, longitude: -1.3, accuracy: 8, speed: 0, ...coords },
  };
}

const GRANTED = { granted: true, canAskAgain: true };
const UNANSWERED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

describe("buildTaskOptions", () => {
  it("overrides every default that would stop fixes at sea", () => {
    expect(buildTaskOptions({ periodMs: 60_000 })).toMatchObject({
      accuracy: Accuracy.High,
      timeInterval: 60_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  it.each([
    [3000, 3000],
    [150_000, 15_000],
  ])("with a period of %i ms defers fixes for %i ms", (periodMs, expectedDeferralMs) => {
    expect(buildTaskOptions({ periodMs }).deferredUpdatesInterval).toBe(expectedDeferralMs);
  });
});

describe("toFix", () => {
  it("converts metres per second to knots", () => {
    expect(toFix(buildLocation({ speed: 5 })).speedKn).toBeCloseTo(9.72);
  });

  it("rounds a fractional timestamp", () => {
    expect(toFix(buildLocation({}, 1812794400123.456)).recordedAt).toBe(1812794400123);
  });

  it("reads a speed of -1 as unknown", () => {
    expect(toFix(buildLocation({ speed: -1 })).speedKn).toBeNull();
  });

  it("reads an accuracy of 0 as unknown", () => {
    expect(toFix(buildLocation({ accuracy: 0 })).accuracyM).toBeNull();
  });

  it("keeps a negative accuracy, so that validation drops the fix", () => {
    expect(toFix(buildLocation({ accuracy: -1 })).accuracyM).toBe(-1);
  });
});

describe("toLocationAccess", () => {
  it.each([
    ["always", GRANTED, GRANTED],
    ["whileInUse", GRANTED, BLOCKED],
    ["undetermined", UNANSWERED, UNANSWERED],
    ["denied", BLOCKED, BLOCKED],
  ])("reports the permission %s", (expectedPermission, foreground, background) => {
    expect(toLocationAccess(foreground, background, true).permission).toBe(expectedPermission);
  });

  it.each([
    [{ ios: { accuracy: "reduced" } }, false],
    [{ android: { accuracy: "coarse" } }, false],
    [{ ios: { accuracy: "full" } }, true],
    [{ android: { accuracy: "fine" } }, true],
  ])("reads %j as isPrecise %s", (details, isPrecise) => {
    expect(toLocationAccess({ ...GRANTED, ...details }, GRANTED, true).isPrecise).toBe(isPrecise);
  });
});
