import { expect, test } from "@playwright/test";

import { listAxeViolations } from "./support/accessibility";
import { advanceTime, openSignedInApp, pressButton, setPhoneState } from "./support/previewApp";
import { endActiveTrip, registerOverdueTrip, registerServerTrip } from "./support/serverTrips";
import { FUNCTIONS_URL } from "../dev/config";
import { createSkipper, createUniqueLogin } from "../dev/seed/createSkipper";
import { HOUR_MS, MINUTE_MS } from "../domain/units";

const POLL_URL_PATTERN = /\/updates\?/;

let skipper;
test.beforeAll(async () => {
  skipper = await createSkipper(createUniqueLogin());
});
test.afterEach(() => endActiveTrip(skipper));

/** Returning to the tab polls at once, which saves waiting for the poll period. */
async function expectTextAfterPoll(page, text) {
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(page.getByRole("main")).toContainText(text, { timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

test("an open page follows the app's trip, and then says Trip ended", async ({ page, context }) => {
  await openSignedInApp(page, { skipper });
  await page.getByRole("button", { name: /^Track only/ }).click();
  await pressButton(page, "Start tracking");
  await pressButton(page, "OK");
  await page.getByText(/Last report/).waitFor();
  await pressButton(page, "Share live link");
  const sharedText = await page.waitForFunction(
    () => window.simulator.phone.store.getState().log.find(({ kind }) => kind === "share")?.text,
  );
  const followerPage = await context.newPage();
  await followerPage.goto(/http\S+/.exec(await sharedText.jsonValue())[0]);
  await expectTextAfterPoll(followerPage, "50°47.100′N 001°06.480′W");

  await setPhoneState(page, { position: { lat: 50.775, lon: -1.12, accuracyM: 8, speedKn: 5 } });
  await advanceTime(page, 10 * MINUTE_MS, 5 * MINUTE_MS);
  await expectTextAfterPoll(followerPage, "50°46.500′N 001°07.200′W");

  await pressButton(page, "End trip");
  await page.getByRole("button", { name: "Keep going" }).waitFor();
  await pressButton(page, "End trip");
  await expectTextAfterPoll(followerPage, "Trip ended");
  expect(await followerPage.content()).not.toMatch(/50°|50\.7/);
});

for (const [state, options, expectedText] of [
  ["a sail plan's ETA", {}, /Tern is due at Cowes at \d\d:\d\d (GMT|BST)/],
  ["that there is no position yet", { mode: "trackOnly", reportedMin: 0 }, "No position yet"],
  ["that a position is stale", { elapsedMin: 55 }, "This position is old"],
  ["that the ETA has passed", { elapsedMin: 66 }, /Jo is \d min late/],
]) {
  test(`shows ${state}`, async ({ page }) => {
    await page.goto((await registerServerTrip(skipper, options)).shareUrl);

    await expect(page.getByRole("main")).toContainText(expectedText);
    expect(await listAxeViolations(page)).toEqual([]);
  });
}

test("marks an approximate position", async ({ page }) => {
  const trip = await registerServerTrip(skipper);
  await trip.postFixes([{ ...trip.fixes[35], accuracyM: 3000 }]);

  await page.goto(trip.shareUrl);

  await expect(page.getByText("up to 3 km from here")).toBeVisible();
});

test("tells the holder of an overdue trip's share link what to do", async ({ page }) => {
  await page.goto((await registerOverdueTrip(skipper)).shareUrl);

  await expect(page.getByRole("link", { name: "Call 999" })).toHaveAttribute("href", "tel:999");
  expect(await listAxeViolations(page)).toEqual([]);
});

test("withdraws the call steps from an open contact page after an extension", async ({ page }) => {
  const trip = await registerOverdueTrip(skipper, { flagAlpha: true });
  await page.goto(trip.contactUrl);
  await page.getByText("Boat and plan details").click();
  expect(await listAxeViolations(page)).toEqual([]);

  await trip.editPlan({ etaAt: trip.etaAt + 2 * HOUR_MS });

  await expectTextAfterPoll(page, "Jo is no longer overdue");
  await expect(page.getByText("Call 999")).toBeHidden();
});

test("gives ages by the server's clock when the viewer's is wrong", async ({ page }) => {
  await page.clock.install({ time: "2020-01-01T00:00:00Z" });
  await page.route(POLL_URL_PATTERN, (route) => route.abort());
  await page.goto((await registerServerTrip(skipper)).shareUrl);

  await page.clock.fastForward(20 * MINUTE_MS);

  await expect(page.getByText(/^2[12] min ago$/)).toBeVisible();
});

test("says when the viewer is offline, until they reconnect", async ({ page, context }) => {
  await page.goto((await registerServerTrip(skipper)).shareUrl);

  await context.setOffline(true);
  await expectTextAfterPoll(page, "You’re offline");
  await context.setOffline(false);

  await expect(page.getByText("You’re offline")).toBeHidden();
});

test("keeps the trip on screen behind a captive portal or a 5xx", async ({ page }) => {
  const { shareUrl } = await registerServerTrip(skipper);
  for (const response of [{ body: "<h1>Marina Wi-Fi</h1>" }, { json: {} }, { status: 503 }]) {
    await page.route(POLL_URL_PATTERN, (route) => route.fulfill(response));

    await page.goto(shareUrl);

    await expect(page.getByRole("main")).toContainText(/Can’t reach Shoreward.*Following Jo/);
  }
});

test("does not poll while the page is hidden", async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    Object.defineProperty(document, "hidden", { value: true });
    window.fetchCount = 0;
    window.fetch = async () => window.fetchCount++;
  });
  await page.goto((await registerServerTrip(skipper)).shareUrl);

  await page.clock.fastForward(MINUTE_MS);

  expect(await page.evaluate(() => window.fetchCount)).toBe(0);
});

test("says that an unknown link does not mean that the boat is back", async ({ page }) => {
  await page.goto(`${FUNCTIONS_URL}/followerPage/unknown`);

  await expect(page.getByText("This does not mean the boat is back")).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("gives an overdue trip's contact both calls and the script", async ({ page }) => {
    await page.goto((await registerOverdueTrip(skipper)).contactUrl);

    await expect(page.getByText("1. Ring Jo")).toHaveAttribute("href", "tel:+447700900123");
    await expect(page.getByText("2. No answer?")).toHaveAttribute("href", "tel:999");
    await expect(page.getByText(/overdue boat\. Tern.*2 people.*50 degrees/)).toBeVisible();
  });
});
