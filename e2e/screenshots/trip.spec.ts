import { test } from "@playwright/test";

import { getAccount } from "../../api/account/getAccount";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import {
  advanceMinutes,
  openPassage,
  pressRow,
  startPassage,
  waitForText,
} from "../support/activeTrip";
import { captureScreen } from "../support/captureScreen";
import { LONGEST_NAME, saveLongestNames } from "../support/longestNames";
import { openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";
import { getServerTime, registerServerTrip } from "../support/serverTrips";

const FULL_ACCESS = { permission: "always", isPrecise: true, isEnabled: true };

async function refuseRequests(page, functionName, status, code) {
  await page.route(`**/${functionName}`, async (route) =>
    route.fulfill({
      status,
      headers: { "access-control-allow-origin": "*" },
      json: { serverTime: await getServerTime(), error: { code, message: code } },
    }),
  );
}

async function captureOnHome(page, name, options = {}) {
  await pressButton(page, "Minimise trip");
  await captureScreen(page, name, options);
  await pressRow(page, "Trip under way");
}

test("monitored trip and its sheets", async ({ page }) => {
  await openPassage(page);
  await captureScreen(page, "trip/active-monitored", { includeSmall: true });
  await captureOnHome(page, "trip/home-monitored", { includeSmall: true });

  await pressButton(page, "Reporting interval, 5 min");
  await captureScreen(page, "trip/sheet-interval");
  await pressButton(page, "Close");

  await pressButton(page, "Edit plan");
  await captureScreen(page, "trip/sheet-edit-plan", { includeSmall: true });
  await pressRow(page, "Destination, Cowes");
  await captureScreen(page, "trip/destination-empty");
  await page.mouse.click(90, 270);
  await captureScreen(page, "trip/destination-chosen", { includeSmall: true });
  await pressButton(page, "Save destination and ETA");
  await waitForText(page, "Sail plan registered");
  await captureScreen(page, "trip/sheet-text-update");
  await pressButton(page, "Not now");

  await page.getByRole("switch", { name: "Flag Alpha" }).click();
  await waitForText(page, "Diver down: sent");
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(230, 230, { steps: 5 });
  await page.mouse.up();
  await captureScreen(page, "trip/active-flag-alpha-and-panned");
});

test("out and back", async ({ page }) => {
  await startPassage(page, await openSignedInApp(page), {
    destination: { lat: 50.785, lon: -1.108, name: "Portsmouth" },
  });
  await waitForText(page, "Last report");
  await advanceMinutes(page, 10);
  await captureScreen(page, "trip/active-out-and-back");
});

test("without a signal", async ({ page }) => {
  const skipper = await openSignedInApp(page);
  await setPhoneState(page, { isConnected: false });
  await startPassage(page, skipper);
  await captureScreen(page, "trip/active-unregistered");

  await setPhoneState(page, { isConnected: true });
  await waitForText(page, "Sail plan registered");
  await advanceMinutes(page, 35);
  await setPhoneState(page, { isConnected: false });
  await advanceMinutes(page, 16);
  await pressButton(page, "Edit plan");
  await pressButton(page, "+1 hour");
  await captureScreen(page, "trip/sheet-text-unsent-eta");
  await pressButton(page, "Not now");
  await captureScreen(page, "trip/active-unsent-eta", { includeSmall: true });

  await advanceMinutes(page, 45);
  await captureScreen(page, "trip/active-overdue-unconfirmed");
  await pressButton(page, "End trip");
  await captureScreen(page, "trip/confirm-end");
  await pressButton(page, "End trip");
  await pressButton(page, "Done");
  await captureScreen(page, "trip/home-unsent-end");
});

test("arrived and overdue", async ({ page }) => {
  await openPassage(page);
  await advanceMinutes(page, 32);
  await captureScreen(page, "trip/active-arrived");
  await advanceMinutes(page, 20);
  await waitForText(page, "text passed to the network");
  await captureScreen(page, "trip/active-overdue", { includeSmall: true });
  await captureOnHome(page, "trip/home-overdue");
});

test("device warnings", async ({ page }) => {
  await openPassage(page);
  const phoneStates = {
    "notifications-off": { hasNotificationPermission: false },
    "while-in-use": { locationAccess: { ...FULL_ACCESS, permission: "whileInUse" } },
    denied: { locationAccess: { ...FULL_ACCESS, permission: "denied" } },
    "location-off": { locationAccess: { ...FULL_ACCESS, isEnabled: false } },
    "low-battery": { locationAccess: FULL_ACCESS, batteryPercent: 14 },
    approximate: { locationAccess: { ...FULL_ACCESS, isPrecise: false } },
  };
  for (const [name, state] of Object.entries(phoneStates)) {
    await setPhoneState(page, state);
    await captureScreen(page, `trip/warning-${name}`);
  }

  await page.evaluate(() => window.simulator.followTrack([]));
  await setPhoneState(page, { locationAccess: FULL_ACCESS, position: null });
  await advanceMinutes(page, 12);
  await captureScreen(page, "trip/warning-stale-fix");
});

test("delayed alerts", async ({ page }) => {
  await refuseRequests(page, "getHealth", 503, "alertsDelayed");
  await openPassage(page);
  await setPhoneState(page, { batteryPercent: 14, hasNotificationPermission: false });
  await waitForText(page, "Alerts may be late");
  await captureScreen(page, "trip/warning-alerts-delayed");
  await pressRow(page, "Alerts may be late");
  await captureScreen(page, "trip/sheet-warnings", { includeSmall: true });
});

test("storage and clock faults", async ({ page }) => {
  await openPassage(page, { mode: "trackOnly" });
  await captureScreen(page, "trip/active-track-only");

  await page.evaluate(() => {
    window.simulator.phone.clock.advanceTime(-2 * 60 * 60 * 1000);
    return window.services.tracker.syncNow();
  });
  await waitForText(page, "Phone clock is 2 h slow");
  await captureScreen(page, "trip/warning-clock");

  await page.evaluate(() => {
    window.services.storage.setItem = () => Promise.reject(new Error("Disk full"));
  });
  await page.getByRole("switch", { name: "Flag Alpha" }).click();
  await pressButton(page, "OK");
  await captureScreen(page, "trip/warning-storage");
});

test("refusals", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await registerServerTrip(skipper);
  await openSignedInApp(page, { skipper });
  await waitForText(page, "You already have a trip under way");
  await captureScreen(page, "trip/home-remote-trip");

  await startPassage(page, skipper);
  await waitForText(page, "Trip not registered");
  await captureScreen(page, "trip/active-refused-second-trip");
  await pressButton(page, "End that trip");
  await pressButton(page, "End trip");
  await waitForText(page, "Sail plan registered");

  await refuseRequests(page, "updatePlan", 401, "unauthenticated");
  await pressButton(page, "Edit plan");
  await pressButton(page, "+30 min");
  await pressButton(page, "Not now");
  await waitForText(page, "Your change was not accepted");
  await captureScreen(page, "trip/active-refused-sign-in");
});

test("longest names", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await saveLongestNames(skipper);
  skipper.account = await getAccount(skipper.api);
  await openPassage(page, {
    skipper,
    destination: { lat: 50.771, lon: -1.295, name: LONGEST_NAME },
  });
  await captureScreen(page, "trip/active-longest-names", { includeSmall: true });
  await captureOnHome(page, "trip/home-longest-names");
});
