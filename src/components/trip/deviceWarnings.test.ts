import { listDeviceWarnings } from "./deviceWarnings";
import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { buildActiveTrip, SOLENT_FIX } from "../../../tests/support/trackedTrips";

const access = { permission: "always", isPrecise: true, isEnabled: true };
const staleTime = SOLENT_FIX.recordedAt + 40 * MINUTE_MS;

function listWarnings(overrides = {}) {
  return listDeviceWarnings({
    trip: buildActiveTrip(),
    locationAccess: access,
    batteryPercent: 21,
    hasStorageError: false,
    clockOffsetMs: 5 * MINUTE_MS,
    hasNotificationPermission: true,
    areAlertsDelayed: false,
    now: SOLENT_FIX.recordedAt,
    ...overrides,
  });
}

it("has no warning at 21% battery with the clock 5 minutes off", () => {
  expect(listWarnings()).toEqual([]);
});

it.each([
  ["Alerts may be late", { areAlertsDelayed: true }],
  ["Positions aren’t being saved", { hasStorageError: true }],
  ["No GPS position for 40 min", { now: staleTime }],
  ["Battery at 20%", { batteryPercent: 20 }],
  ["Notifications are off", { hasNotificationPermission: false }],
  ["Phone clock is 2 h slow", { clockOffsetMs: 2 * HOUR_MS }],
  ["Phone clock is 6 min fast", { clockOffsetMs: -6 * MINUTE_MS }],
])("warns: %s", (title, state) => {
  expect(listWarnings(state)).toMatchObject([{ title }]);
});

it.each([
  ["Location is switched off", { isEnabled: false }],
  ["Location isn’t allowed", { permission: "denied", isPrecise: false }],
  ["Position is only approximate", { isPrecise: false }],
  ["Tracking only while the app is open", { permission: "whileInUse" }],
])("links to Settings: %s", (title, change) => {
  expect(listWarnings({ locationAccess: { ...access, ...change } })).toMatchObject([
    { title, remedy: "openSettings" },
  ]);
});

it("gives the cause of a stale fix instead of a second warning", () => {
  const state = { now: staleTime, locationAccess: { ...access, isEnabled: false } };

  expect(listWarnings(state)).toMatchObject([{ title: "Location is switched off" }]);
});

it("puts the most urgent warning first", () => {
  const [first] = listWarnings({ hasNotificationPermission: false, hasStorageError: true });

  expect(first.title).toBe("Positions aren’t being saved");
});

it.each([
  [600, "changeInterval"],
  [1800, undefined],
])("with a low battery at %i s, the remedy is %s", (intervalSec, expected) => {
  const [warning] = listWarnings({ batteryPercent: 12, trip: buildActiveTrip({ intervalSec }) });

  expect(warning.remedy).toBe(expected);
});

it("does not warn a track-only trip about alerts or reminders", () => {
  const trip = buildActiveTrip({ mode: "trackOnly" });

  expect(listWarnings({ trip, areAlertsDelayed: true, hasNotificationPermission: false })).toEqual(
    [],
  );
});
