import { limitReports } from "./limitReports";
import { DAY_MS, SECOND_MS } from "../../../domain/units";

const REPORT = [1812794400123, -16.12345, -179.12345, 120, 12.5];

describe("limitReports", () => {
  it("keeps 30 days of reports every 15 s whole", () => {
    const reports = Array((30 * DAY_MS) / (15 * SECOND_MS)).fill(REPORT);

    expect(limitReports(reports)).toHaveLength(reports.length);
  });

  it("fits 30 days of reports every second in 10 MB", () => {
    const reports = Array((30 * DAY_MS) / SECOND_MS).fill(REPORT);

    expect(JSON.stringify(limitReports(reports)).length).toBeLessThan(10_000_000);
  });
});
