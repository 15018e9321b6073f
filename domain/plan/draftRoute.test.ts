import {
  applyNameSuggestion,
  EMPTY_DRAFT_ROUTE,
  enterPoint,
  getNextPointRole,
  movePoint,
  resolveRoute,
  toDraftRoute,
} from "./draftRoute";
import { buildDraft, DESTINATION_POSITION, START_POSITION } from "../../tests/support/planDrafts";

const ROUTE = buildDraft().route;
const COWES = { lat: 50.771, lon: -1.295 };

describe("getNextPointRole", () => {
  it.each([
    ["start", EMPTY_DRAFT_ROUTE],
    ["start", { ...ROUTE, start: null }],
    ["destination", { ...ROUTE, destination: null }],
    ["waypoint", ROUTE],
    [null, movePoint(ROUTE, "waypoint", COWES)],
    [null, { ...ROUTE, isOutAndBack: true }],
  ])("returns the first unset role, here %s", (expectedRole, route) => {
    expect(getNextPointRole(route)).toBe(expectedRole);
  });
});

describe("resolveRoute", () => {
  it("returns null without a destination", () => {
    expect(resolveRoute({ ...ROUTE, destination: null })).toBeNull();
  });

  it("ends an out-and-back route at its start, by way of the turning point", () => {
    expect(resolveRoute({ ...ROUTE, isOutAndBack: true })).toEqual({
      start: { ...START_POSITION, name: "Portsmouth" },
      waypoint: { ...DESTINATION_POSITION, name: "The wreck" },
      destination: { ...START_POSITION, name: "Portsmouth" },
    });
  });

  it.each([true, false])("inverts toDraftRoute when isOutAndBack is %s", (isOutAndBack) => {
    const route = resolveRoute({ ...movePoint(ROUTE, "waypoint", COWES), isOutAndBack });

    expect(resolveRoute(toDraftRoute(route))).toEqual(route);
  });
});

describe("point names", () => {
  it("drops a suggested name when the point moves", () => {
    expect(movePoint(ROUTE, "start", COWES).start.name).toBeNull();
  });

  it("keeps a typed name when the point moves", () => {
    const route = enterPoint(ROUTE, "start", { ...START_POSITION, name: "Our mooring" });

    expect(movePoint(route, "start", COWES).start.name).toBe("Our mooring");
  });

  it("does not count a suggestion as typed when the form leaves it unchanged", () => {
    const route = enterPoint(ROUTE, "start", { ...START_POSITION, name: "Portsmouth" });

    expect(route.start.isNameTyped).toBe(false);
  });

  it("gives an unnamed point the suggestion for its position", () => {
    const route = movePoint(ROUTE, "start", COWES);

    expect(applyNameSuggestion(route, "start", { ...COWES, name: "Cowes" }).start.name).toBe(
      "Cowes",
    );
  });

  it("never replaces a typed name with a suggestion", () => {
    const suggestion = { ...DESTINATION_POSITION, name: "Bembridge" };

    expect(applyNameSuggestion(ROUTE, "destination", suggestion)).toBe(ROUTE);
  });

  it("ignores a suggestion for a position that the point has left", () => {
    const route = movePoint(ROUTE, "start", COWES);

    expect(applyNameSuggestion(route, "start", { ...START_POSITION, name: "Portsmouth" })).toBe(
      route,
    );
  });
});
