import { buildRadioScript } from "./radioScript";
import { SOLENT_FIX, TERN } from "../../tests/support/trackedTrips";
import { MINUTE_MS } from "../units";

function buildLines(kind, overrides = {}) {
  const details = { vessel: TERN, personsOnBoard: 2, fix: SOLENT_FIX, now: SOLENT_FIX.recordedAt };
  return buildRadioScript(kind, { ...details, ...overrides }).map(({ words, value, placeholder }) =>
    [words, value, placeholder && `[${placeholder}]`].filter(Boolean).join(" "),
  );
}

it("fills in a Mayday in the standard order", () => {
  expect(buildLines("mayday")).toEqual([
    "MAYDAY, MAYDAY, MAYDAY",
    "This is Tern, Tern, Tern",
    "Call sign MXAB7",
    "MMSI 235099999",
    "Mayday Tern, MXAB7, 235099999",
    "My position is 50 degrees 45.5 minutes north, 1 degree 13.1 minutes west",
    "[what is wrong: sinking, fire, person overboard]",
    "I require immediate assistance",
    "Persons on board: 2",
    "My vessel: white 7.5 metre sailing boat",
    "Over",
  ]);
});

it("addresses a Pan-Pan to all stations", () => {
  expect(buildLines("panPan").slice(0, 2)).toEqual([
    "PAN-PAN, PAN-PAN, PAN-PAN",
    "All stations, all stations, all stations",
  ]);
});

it("asks for the persons on board when there is no plan", () => {
  expect(buildLines("mayday", { personsOnBoard: null })).toContain("Persons on board: [how many]");
});

it("leaves out identifiers that the vessel does not have", () => {
  const vessel = { ...TERN, callSign: null, mmsi: null };

  expect(buildLines("mayday", { vessel })[2]).toBe("Mayday Tern");
});

it("gives the age of an old fix", () => {
  const now = SOLENT_FIX.recordedAt + 40 * MINUTE_MS;

  expect(buildLines("mayday", { now }).join()).toContain("My position 40 min ago was 50 degrees");
});

it("says that a coarse fix is approximate", () => {
  const fix = { ...SOLENT_FIX, accuracyM: 3000 };

  expect(buildLines("mayday", { fix }).join()).toContain("My approximate position is");
});

it("asks for a landmark without a fix", () => {
  expect(buildLines("panPan", { fix: null })).toContain(
    "My position is [distance and bearing from a landmark]",
  );
});
