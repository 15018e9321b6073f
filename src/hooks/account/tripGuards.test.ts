import { describeSignOut, getTripBlocker, listUnfinishedTrips } from "./tripGuards";

const trip = { id: "trip" };
const IDLE_STATE = { loadStatus: "loaded", activeTrip: null, remoteTrip: null, endedTrips: [] };

describe.each([
  ["an active trip", { activeTrip: { trip } }],
  ["a remote trip", { remoteTrip: trip }],
  ["an unsent End", { endedTrips: [{ trip, isEndAcknowledged: false }] }],
])("%s", (_description, overrides) => {
  const state = { ...IDLE_STATE, ...overrides };

  it("blocks signing out", () => {
    expect(getTripBlocker(state)).not.toBeNull();
  });

  it("counts as unfinished", () => {
    expect(listUnfinishedTrips(state)).toEqual([trip]);
  });
});

describe("an acknowledged End with unsent reports", () => {
  const endedTrips = [{ trip, isEndAcknowledged: true, pendingReportCount: 3 }];
  const state = { ...IDLE_STATE, endedTrips };

  it("does not block signing out", () => {
    expect(getTripBlocker(state)).toBeNull();
  });

  it("gives a warning with the report count", () => {
    expect(describeSignOut(state)).toContain("3 position reports");
  });
});

it("warns that a trip may be active when storage could not be read", () => {
  expect(describeSignOut({ ...IDLE_STATE, loadStatus: "failed" })).toContain("may be alerted");
});
