import { deleteTrip } from "../../api/history/deleteTrip";
import { saveVessel } from "../../api/vessels/saveVessel";
import { MINUTE_MS } from "../../domain/units";
import { fetchPollBody, fetchText, registerFollowedTrip } from "../support/followerClient";
import { startTestServer } from "../support/testServer";

const NOTE = "Blue Golf at the slipway";
const PRIVATE_DETAILS = ["Marsh", "900123", "235099999", "MXAB7", "GBR 4821", NOTE];

let server;
let skipper;
let now;

beforeAll(async () => {
  server = await startTestServer();
  now = server.clock.now();
});
beforeEach(async () => {
  skipper = await server.createSkipper();
});
afterAll(() => server.close());

function registerOverdueTrip() {
  return registerFollowedTrip(server, skipper, { etaAt: now - 40 * MINUTE_MS, note: NOTE });
}

async function fetchPageAndPoll(url) {
  return (await fetchText(url)) + (await fetchPollBody(url));
}

it("forbids caching, indexing, foreign scripts and a referrer with the path", async () => {
  const { shareUrl } = await registerFollowedTrip(server, skipper);

  const response = await fetch(shareUrl);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    "cache-control": "no-store",
    "x-robots-tag": "noindex",
    "referrer-policy": "strict-origin",
    "content-security-policy": expect.stringMatching(/default-src 'none';.*script-src 'nonce-/),
  });
});

it("keeps private details from the share link of an overdue trip", async () => {
  const { shareUrl } = await registerOverdueTrip();

  const text = await fetchPageAndPoll(shareUrl);

  expect(text).toContain("Jo is overdue");
  expect(PRIVATE_DETAILS.filter((detail) => text.includes(detail))).toEqual([]);
});

it("gives the private details to the contact link", async () => {
  const { contactUrl } = await registerOverdueTrip();

  const html = await fetchText(contactUrl);

  expect(PRIVATE_DETAILS.filter((detail) => html.includes(detail))).toEqual(PRIVATE_DETAILS);
});

it("keeps a vessel named <script> as text", async () => {
  const { updatedAt, ...vessel } = skipper.account.vessels[0];
  await saveVessel(skipper.api, { ...vessel, name: "<script>" });
  const { contactUrl } = await registerOverdueTrip();

  const text = await fetchPageAndPoll(contactUrl);

  expect(text).toContain("&lt;script&gt; was due at Cowes");
  expect(text).not.toContain("<script>");
});

it.each(["shareUrl", "contactUrl"])("gives no trip data by the %s after the end", async (link) => {
  const trip = await registerFollowedTrip(server, skipper);
  await trip.postReports([[now, 50.76543, -1.2, 8, 5]]);
  await trip.endTrip();

  const text = await fetchPageAndPoll(trip[link]);

  expect(text).toContain("Trip ended");
  expect(text).not.toMatch(/50\.7|50°|Tern|Cowes/);
});

it("still says that the trip ended after its deletion", async () => {
  const trip = await registerFollowedTrip(server, skipper);
  await trip.endTrip();

  await deleteTrip(skipper.api, trip.tripId);

  expect(await fetchText(trip.shareUrl)).toContain("Trip ended");
});

it("says that a truncated link is not valid, and not that the trip ended", async () => {
  const { contactUrl } = await registerOverdueTrip();

  const html = await fetchText(contactUrl.slice(0, -3));

  expect(html).toMatch(/This link is not valid.*This does not mean the boat is back/);
  expect(html).not.toContain("Trip ended");
});

it("says that a missing or malformed token is not valid", async () => {
  for (const path of ["", "/", "/%E0%A4", "/__name__", "/a/b", `/${"a".repeat(2000)}`]) {
    const html = await fetchText(`${server.functionsUrl}/followerPage${path}`);

    expect(html).toContain("This link is not valid");
  }
});

it("opens a link that was copied with the sentence's full stop", async () => {
  const { shareUrl } = await registerFollowedTrip(server, skipper);

  expect(await fetchText(`${shareUrl}.`)).toContain("Following Jo");
});

it("answers a Firestore failure with a page that retries and claims no outcome", async () => {
  const { shareUrl } = await registerFollowedTrip(server, skipper);
  jest.spyOn(server.firestore, "getAll").mockRejectedValueOnce(new Error("14 UNAVAILABLE"));

  const response = await fetch(shareUrl);

  expect([response.status, response.headers.get("refresh")]).toEqual([500, "15"]);
  expect(await response.text()).toContain("This does not mean the boat is back");
});
