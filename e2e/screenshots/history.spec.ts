import { test } from "@playwright/test";

import { registerTrip } from "../../api/trips/registerTrip";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { seedPastTrips } from "../../dev/seed/seedPastTrips";
import { generateTrack } from "../../dev/tracks/generateTrack";
import { sailPlanSchema } from "../../domain/trip/sailPlan";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/units";
import { buildStraightTrack, createPastTrip } from "../../tests/support/pastTrips";
import { buildSailPlanRequest, buildTrackOnlyRequest } from "../../tests/support/tripRequests";
import { captureScreen } from "../support/captureScreen";
import { LONGEST_NAME, saveLongestNames } from "../support/longestNames";
import { advanceTime, openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

const openHistory = (page) => page.getByRole("tab", { name: "History" }).click();
const pressMatchingButton = (page, name) => page.getByRole("button", { name }).last().click();

/** Holds each request to `functionName` until the returned function makes it fail. */
async function holdRequests(page, functionName) {
  let failRequests;
  const released = new Promise((resolve) => (failRequests = resolve));
  await page.route(`**/${functionName}*`, (route) => released.then(() => route.abort()));
  return failRequests;
}

async function captureDetail(page, cardName, state, options = {}) {
  await pressMatchingButton(page, cardName);
  await page.getByRole("button", { name: "Delete trip" }).waitFor();
  await captureScreen(page, `history/detail-${state}`, options);
}

async function recordAndEndTrip(page, phoneStateAtEnd) {
  const skipper = await openSignedInApp(page);
  const startAt = await page.evaluate(() => window.services.clock.now());
  const plan = sailPlanSchema.parse(
    buildSailPlanRequest(skipper, startAt, { etaAt: startAt + 2 * HOUR_MS }),
  );
  const route = [{ lat: 50.785, lon: -1.108 }, { lat: 50.755, lon: -1.15 }, plan.destination];
  const fixes = generateTrack({ route, speedKn: 6, startAt, periodMs: MINUTE_MS });
  const [vessel] = skipper.account.vessels;
  await page.evaluate((track) => window.simulator.followTrack(track), fixes);
  await page.evaluate((start) => window.services.tracker.startTrip(start), {
    mode: "sailPlan",
    intervalSec: 0,
    plan,
    vessel,
    checkedItemIds: [],
  });
  await advanceTime(page, fixes.length * MINUTE_MS, 10 * MINUTE_MS);
  await setPhoneState(page, phoneStateAtEnd);
  await pressButton(page, "End trip");
  await page.getByRole("alertdialog").getByText("End trip", { exact: true }).click();
  await page.getByText("Replay trip").waitFor();
}

test("History without trips", async ({ page }) => {
  const failRequests = await holdRequests(page, "listTrips");
  await openSignedInApp(page);
  await openHistory(page);
  await captureScreen(page, "history/list-loading");

  failRequests();
  await page.getByText("Can’t load your trips").waitFor();
  await captureScreen(page, "history/list-error");

  await page.unrouteAll();
  await pressButton(page, "Try again");
  await page.getByText("No trips yet").waitFor();
  await captureScreen(page, "history/list-empty", { includeSmall: true });
});

test("History and Trip Detail", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await seedPastTrips(skipper);
  await openSignedInApp(page, { skipper });
  await openHistory(page);
  await page.getByRole("button", { name: /Track only, .* nm/ }).waitFor();
  await captureScreen(page, "history/list-filled", { includeSmall: true });

  await captureDetail(page, /^Portsmouth to Cowes/, "filled", { includeSmall: true });
  await page.getByLabel("Replay position").click({ position: { x: 220, y: 8 } });
  await pressButton(page, "Play replay");
  await captureScreen(page, "history/detail-playing");
  await pressButton(page, "Delete trip");
  await captureScreen(page, "history/detail-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");

  await captureDetail(page, /^Cowes to Yarmouth/, "plan-changes");
  await pressMatchingButton(page, /^Trip log/);
  await captureScreen(page, "history/detail-log", { includeSmall: true });
  await pressButton(page, "Close");
  await pressButton(page, "Back");

  await captureDetail(page, /Track only, .* nm/, "track-only");
  await pressButton(page, "Back");

  const failRequests = await holdRequests(page, "getTripDetail");
  await pressMatchingButton(page, /^Nab Tower/);
  await captureScreen(page, "history/detail-loading");
  failRequests();
  await page.getByText("Can’t load this trip").waitFor();
  await captureScreen(page, "history/detail-error");
});

test("Trips with the longest names, one fix and no fix", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  const startAt = Date.now() - 400 * DAY_MS;
  await registerTrip(
    skipper.api,
    buildTrackOnlyRequest(startAt, { endedAt: startAt + 4 * MINUTE_MS }),
  );
  await createPastTrip(skipper, startAt, { fixes: buildStraightTrack({ fixCount: 1, startAt }) });
  await saveLongestNames(skipper);
  const route = [
    { lat: 50.6, lon: -1, name: LONGEST_NAME },
    { lat: 48.6, lon: -5.4, name: LONGEST_NAME },
  ];
  const fixes = generateTrack({ route, speedKn: 5.5, startAt, periodMs: 5 * MINUTE_MS });
  const endedAt = fixes.at(-1).recordedAt;
  await createPastTrip(skipper, startAt, {
    start: route[0],
    destination: route[1],
    fixes,
    endedAt,
  });
  await openSignedInApp(page, { skipper });
  await openHistory(page);
  await page
    .getByText(/^No track/)
    .first()
    .waitFor();
  await captureScreen(page, "history/list-longest-names", { includeSmall: true });

  await captureDetail(page, LONGEST_NAME, "longest-names", { includeSmall: true });
  await pressButton(page, "Back");
  await captureDetail(page, /^Portsmouth to Cowes/, "one-fix");
  await pressButton(page, "Back");
  await captureDetail(page, /Track only, No track/, "no-fix");
});

test("A trip that ends online", async ({ page }) => {
  await recordAndEndTrip(page, { isConnected: true });
  await page.getByText(/Your overdue alert is off/).waitFor();
  await captureScreen(page, "history/summary-sent", { includeSmall: true });
});

test("A trip that ends offline", async ({ page }) => {
  await recordAndEndTrip(page, { isConnected: false });
  await captureScreen(page, "history/summary-unsent", { includeSmall: true });

  await captureDetail(page, "Replay trip", "unsent");
  await pressButton(page, "Back");
  await pressButton(page, "Done");
  await openHistory(page);
  await captureScreen(page, "history/list-offline-unsent");
});
