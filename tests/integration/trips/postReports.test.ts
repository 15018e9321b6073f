import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import { readReportsSince } from "../../../functions/src/trips/reportChunks";
import { startTestServer } from "../../support/testServer";
import { buildReport, registerTestTrip } from "../../support/testTrip";

let server;
let skipper;
let trip;
let startedAt;

beforeAll(async () => {
  server = await startTestServer();
  skipper = await server.createSkipper();
});
beforeEach(async () => {
  startedAt = server.clock.now();
  trip = await registerTestTrip(server, skipper);
  server.clock.advanceTime(30 * MINUTE_MS);
});
afterEach(() => trip.endTrip());
afterAll(() => server.close());

const buildReportAt = (minute, lat, lon) => buildReport(startedAt + minute * MINUTE_MS, lat, lon);

it.each([
  ["malformed", 2, 91, -1.3],
  ["nullPosition", 2, 0, 0],
  ["beforeStart", -180, 51.5, -0.12],
  ["inFuture", 180, 50.76, -1.3],
])("rejects one report as %s and stores the others", async (reason, minute, lat, lon) => {
  const reports = [buildReportAt(1), buildReportAt(minute, lat, lon), buildReportAt(3)];

  const response = await trip.postReports(reports);

  expect(response.rejectedReports).toEqual([{ index: 1, reason }]);
  expect(response.trip.latestFix.recordedAt).toBe(startedAt + 3 * MINUTE_MS);
  expect(await trip.readReports()).toEqual([buildReportAt(1), buildReportAt(3)]);
});

it("stores a position on the prime meridian that has no accuracy or speed", async () => {
  const report = [startedAt, 50.7, 0, null, null];

  await trip.postReports([report]);

  expect(await trip.readReports()).toEqual([report]);
});

it("stores a fix once when it is delivered twice and the request is repeated", async () => {
  await trip.postReports([buildReportAt(1), buildReportAt(1)]);

  await trip.postReports([buildReportAt(1), buildReportAt(1)]);

  expect(await trip.readReports()).toEqual([buildReportAt(1)]);
});

it("keeps one report for each second of trip time", async () => {
  await trip.postReports([0, 400, 999, 1000].map((offsetMs) => buildReport(startedAt + offsetMs)));

  expect(await trip.readReports()).toEqual([buildReport(startedAt), buildReport(startedAt + 1000)]);
});

it("orders the track by time, whatever the order of arrival", async () => {
  await trip.postReports([buildReportAt(0), buildReportAt(10)]);

  await trip.postReports([buildReportAt(5)]);

  expect(await trip.readReports()).toEqual([buildReportAt(0), buildReportAt(5), buildReportAt(10)]);
});

it("never moves the latest position back in time", async () => {
  await trip.postReports([buildReportAt(10)]);

  const response = await trip.postReports([buildReportAt(5)]);

  expect(response.trip.latestFix.recordedAt).toBe(startedAt + 10 * MINUTE_MS);
});

it("takes the latest position from the first request of a backlog", async () => {
  const latestReport = buildReportAt(30, 50.8);

  const response = await trip.postReports([buildReportAt(0)], { latestReport });

  expect(response.trip.latestFix.lat).toBe(50.8);
  expect(await trip.readReports()).toEqual([buildReportAt(0)]);
});

it("records the battery level", async () => {
  await trip.postReports([buildReportAt(1)], { batteryPercent: 12 });

  expect((await trip.getTrip()).batteryPercent).toBe(12);
});

it("accepts, after the end, only the reports recorded before it", async () => {
  await trip.endTrip({ endedAt: startedAt + 10 * MINUTE_MS });

  const response = await trip.postReports([buildReportAt(9), buildReportAt(11)]);

  expect(response.rejectedReports).toEqual([{ index: 1, reason: "afterEnd" }]);
  expect(await trip.readReports()).toEqual([buildReportAt(9)]);
});

it("stores 500 reports that span several chunks", async () => {
  server.clock.advanceTime(2 * HOUR_MS);
  const reports = Array.from({ length: 500 }, (_, index) =>
    buildReport(startedAt + index * 15 * SECOND_MS),
  );

  await trip.postReports(reports);

  expect(await trip.readReports()).toEqual(reports);
});

it("refuses 501 reports and names the limit", async () => {
  const upload = trip.postReports(Array(501).fill(buildReportAt(1)));

  await expect(upload).rejects.toThrow("reports.length is 501; the maximum is 500");
});

it("refuses a body over 256 KB", async () => {
  const upload = trip.postReports(["x".repeat(256 * 1024)]);

  await expect(upload).rejects.toMatchObject({ code: "bodyTooLarge" });
});

it("reads as new only what arrived after a known count, even if it was recorded earlier", async () => {
  await trip.postReports([buildReportAt(0), buildReportAt(10)]);
  const { reportCount } = await trip.readDocument();
  await trip.postReports([buildReportAt(5), buildReportAt(10)]);

  const newReports = await readReportsSince(server.firestore, trip.id, reportCount);

  expect(newReports).toEqual([buildReportAt(5)]);
});
