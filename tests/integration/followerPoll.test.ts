import { build } from "esbuild";

import { setFlagAlpha } from "../../api/trips/setFlagAlpha";
import { updatePlan } from "../../api/trips/updatePlan";
import { generateTrack } from "../../dev/tracks/generateTrack";
import { mergeTrack } from "../../domain/follower/trackCodec";
import { encodeReport } from "../../domain/track/reportCodec";
import { HOUR_MS, MINUTE_MS } from "../../domain/units";
import { fetchPollBody, fetchText, registerFollowedTrip } from "../support/followerClient";
import { startTestServer } from "../support/testServer";

let server;
let skipper;
let trip;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  skipper = await server.createSkipper();
  trip = await registerFollowedTrip(server, skipper);
  server.clock.advanceTime(MINUTE_MS);
});
afterAll(() => server.close());

function buildReport(ageMin, lon) {
  return [server.clock.now() - ageMin * MINUTE_MS, 50.76, lon, 8, 5.8];
}

async function fetchUpdate(firstUpdate = undefined) {
  return JSON.parse(await fetchPollBody(trip.shareUrl, firstUpdate));
}

it("sends only the new point, and no markup, after a report", async () => {
  await trip.postReports([buildReport(5, -1.2)]);
  const firstUpdate = await fetchUpdate();
  await trip.postReports([buildReport(0, -1.21)]);

  const update = await fetchUpdate(firstUpdate);

  expect(mergeTrack([], update.track)).toMatchObject([{ lon: -1.21 }]);
  expect(update).not.toHaveProperty("replacement");
});

it("sends backlog that arrives late, and leaves the latest position", async () => {
  await trip.postReports([buildReport(0, -1.21)]);
  const firstUpdate = await fetchUpdate();
  await trip.postReports([buildReport(90, -1.1)]);

  const update = await fetchUpdate(firstUpdate);

  expect(mergeTrack([], update.track)).toMatchObject([{ lon: -1.1 }]);
  expect(update.fix.lon).toBe(-1.21);
});

it("runs no query for chunks when no report is new", async () => {
  await trip.postReports([buildReport(0, -1.2)]);
  const firstUpdate = await fetchUpdate();
  const queryPrototype = Object.getPrototypeOf(server.firestore.collection("trips").limit(1));
  const runQuery = jest.spyOn(queryPrototype, "get");

  await fetchUpdate(firstUpdate);

  expect(runQuery).not.toHaveBeenCalled();
});

it("sends new markup after Flag Alpha is raised", async () => {
  const firstUpdate = await fetchUpdate();
  const change = { tripId: trip.tripId, changedAt: server.clock.now() };
  await setFlagAlpha(skipper.api, { ...change, flagAlpha: true, position: null });

  const update = await fetchUpdate(firstUpdate);

  expect(update.replacement.html).toContain("Flag Alpha");
});

it("sends the new route after the destination changes", async () => {
  const firstUpdate = await fetchUpdate();
  const edit = { destination: { lat: 50.7, lon: -1.5, name: "Yarmouth" } };
  await updatePlan(skipper.api, { tripId: trip.tripId, changedAt: server.clock.now(), edit });

  const update = await fetchUpdate(firstUpdate);

  expect(update.replacement.view.route.at(-1)).toEqual({
    kind: "destination",
    lat: 50.7,
    lon: -1.5,
  });
});

it("reports the trip overdue even if the overdue check has not run", async () => {
  const firstUpdate = await fetchUpdate();
  server.clock.advanceTime(75 * MINUTE_MS);

  const update = await fetchUpdate(firstUpdate);

  expect(update.replacement.view.title).toBe("Jo is overdue");
});

describe("with a track of 2,880 points", () => {
  let reports;

  beforeEach(async () => {
    reports = generateTrack({
      route: [
        { lat: 50.7, lon: -1 },
        { lat: 49.5, lon: -4 },
      ],
      speedKn: 6,
      startAt: server.clock.now() - 12 * HOUR_MS,
      periodMs: 15_000,
    }).map(encodeReport);
    await trip.postReports(reports.slice(0, 2880));
  });

  it("loads the page, the production script and style, and the track in 60,000 bytes", async () => {
    const { outputFiles } = await build({
      entryPoints: ["website/follower/index.ts"],
      bundle: true,
      minify: true,
      outdir: "follower",
      write: false,
    });

    const pollBody = await fetchPollBody(trip.shareUrl);
    const bodies = [
      await fetchText(trip.shareUrl),
      ...outputFiles.map(({ text }) => text),
      pollBody,
    ];

    expect(mergeTrack([], JSON.parse(pollBody).track)).toHaveLength(2880);
    expect(Buffer.byteLength(bodies.join(""))).toBeLessThan(60_000);
  });

  it("sends one new point in 180 bytes", async () => {
    const firstUpdate = await fetchUpdate();
    await trip.postReports([reports[2880]]);

    const body = await fetchPollBody(trip.shareUrl, firstUpdate);

    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(180);
  });
});
