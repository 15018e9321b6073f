import { test } from "@playwright/test";

import { FUNCTIONS_URL } from "../../dev/config";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { HOUR_MS } from "../../domain/units";
import { captureScreen } from "../support/captureScreen";
import { LONGEST_NAME, saveLongestNames } from "../support/longestNames";
import { endActiveTrip, registerOverdueTrip, registerServerTrip } from "../support/serverTrips";

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const TRIP_OPTIONS_BY_STATE = {
  "track-only": { mode: "trackOnly", intervalSec: 0 },
  "track-only-no-position": { mode: "trackOnly", elapsedMin: 0, reportedMin: 0 },
  "no-position": { elapsedMin: 0, reportedMin: 0 },
  stale: { elapsedMin: 55 },
  "past-eta": { elapsedMin: 66, reportedMin: 66 },
  "flag-alpha": { flagAlpha: true },
};

let skipper;
test.beforeEach(async () => {
  skipper = await createSkipper(createUniqueLogin());
});

for (const [state, options] of Object.entries(TRIP_OPTIONS_BY_STATE)) {
  test(`follower page: ${state}`, async ({ page }) => {
    await page.goto((await registerServerTrip(skipper, options)).shareUrl);
    await captureScreen(page, `follower/trip-${state}`);
  });
}

test("follower page: a sail plan from start to end", async ({ page, context }) => {
  const waypoint = { lat: 50.76, lon: -1.14, name: "Gilkicker Point" };
  const trip = await registerServerTrip(skipper, { waypoint });
  await page.goto(trip.shareUrl);
  await captureScreen(page, "follower/trip-sail-plan", { includeSmall: true, fullPage: true });

  await context.setOffline(true);
  await captureScreen(page, "follower/trip-offline");
  await trip.postFixes([{ ...trip.fixes[35], accuracyM: 3000, speedKn: null }]);
  await context.setOffline(false);
  await page.getByText("Approximate").waitFor();
  await captureScreen(page, "follower/trip-approximate");

  await endActiveTrip(skipper);
  await page.reload();
  await captureScreen(page, "follower/message-ended");
  await page.goto(`${FUNCTIONS_URL}/followerPage/unknown`);
  await captureScreen(page, "follower/message-invalid", { includeSmall: true });
});

test("follower page: overdue", async ({ page }) => {
  const trip = await registerOverdueTrip(skipper, {
    note: "Blue Golf parked at the Camber. Grey inflatable in tow.",
    checkedItemIds: skipper.account.checklist.map(({ id }) => id),
  });
  await page.goto(trip.shareUrl);
  await captureScreen(page, "follower/overdue-share-link");
  await page.goto(trip.contactUrl);
  await captureScreen(page, "follower/overdue-contact-link", { includeSmall: true });
  await page.getByText("Boat and plan details").click();
  await captureScreen(page, "follower/overdue-details", { fullPage: true });

  await trip.editPlan({ etaAt: trip.etaAt + 2 * HOUR_MS });
  await page.goto(trip.contactUrl);
  await captureScreen(page, "follower/overdue-extended", { fullPage: true });
});

test("follower page: the longest names", async ({ page }) => {
  await saveLongestNames(skipper);
  const destination = { lat: 50.766, lon: -1.298, name: LONGEST_NAME };
  await page.goto((await registerOverdueTrip(skipper, { destination })).contactUrl);
  await captureScreen(page, "follower/overdue-longest-names", { includeSmall: true });
});

test("follower page: desktop", async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto((await registerOverdueTrip(skipper)).contactUrl);
  await captureScreen(page, "follower/overdue-desktop");
});

test.describe(() => {
  test.use({ javaScriptEnabled: false });

  test("follower page: without JavaScript", async ({ page }) => {
    await page.goto((await registerOverdueTrip(skipper)).contactUrl);
    await captureScreen(page, "follower/overdue-no-javascript");
  });
});
