import { getPositionError } from "./positionError";
import { HOUR_MS } from "../units";

const NOW = Date.parse("2027-06-12T10:00:00Z");
const FIX = { lat: 50.785, lon: -1.108, recordedAt: NOW, accuracyM: 8, speedKn: null };

describe("getPositionError", () => {
  it("accepts a current, precise fix", () => {
    expect(getPositionError(FIX, NOW)).toBeNull();
  });

  it("refuses a cached fix from hours ago", () => {
    expect(getPositionError(FIX, NOW + 3 * HOUR_MS)).toMatch(/hasn’t found where you are/);
  });

  it("refuses an approximate fix", () => {
    expect(getPositionError({ ...FIX, accuracyM: 3000 }, NOW)).toMatch(/precise location/);
  });
});
