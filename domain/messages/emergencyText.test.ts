import { buildEmergencyText } from "./emergencyText";
import { DAY_MS, MINUTE_MS } from "../units";

const now = Date.parse("2027-06-12T15:32:10Z");
const fix = { lat: 50.76, lon: -0.5, accuracyM: 8.4, speedKn: null, recordedAt: now };
const details = { name: "Jo Marsh", vesselName: "Tern", fix, now };

it("gives the name, vessel, position, accuracy and UTC time", () => {
  expect(buildEmergencyText(details)).toBe(
    "EMERGENCY from Jo Marsh on Tern: 50.76000, -0.50000 (±8 m) at 15:32 UTC",
  );
});

it("leaves out the vessel when there is none", () => {
  expect(buildEmergencyText({ ...details, vesselName: null })).toMatch(
    /^EMERGENCY from Jo Marsh: 50/,
  );
});

it("says that the position is unavailable without a fix", () => {
  expect(buildEmergencyText({ ...details, fix: null })).toBe(
    "EMERGENCY from Jo Marsh on Tern: position unavailable",
  );
});

it("leaves out an unknown accuracy", () => {
  expect(buildEmergencyText({ ...details, fix: { ...fix, accuracyM: null } })).toContain(
    "-0.50000 at 15:32 UTC",
  );
});

it("gives an old fix its own time", () => {
  expect(buildEmergencyText({ ...details, now: now + 40 * MINUTE_MS })).toContain("at 15:32 UTC");
});

it("dates a fix from another day", () => {
  expect(buildEmergencyText({ ...details, now: now + DAY_MS })).toContain(
    "at 2027-06-12 15:32 UTC",
  );
});
