import { test } from "@playwright/test";

import { DAY_MS } from "../../domain/units";
import { captureScreen } from "../support/captureScreen";
import { openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

const SHEET_SETTLE_MS = 1500;
const GRANTED_ACCESS = { permission: "always", isPrecise: true, isEnabled: true };

async function openNearby(page, state = {}) {
  await openSignedInApp(page);
  await setPhoneState(page, state);
  await page.getByRole("tab", { name: "Nearby" }).click();
}

// click() would scroll the sheet's container if the sheet were still moving into position.
const selectCategory = (page, name) => page.getByRole("radio", { name }).dispatchEvent("click");

const moveBoat = (page, lat, lon) =>
  setPhoneState(page, { position: { lat, lon, accuracyM: 8, speedKn: 0 } });

async function dragVertically(page, fromY, toY) {
  await page.waitForTimeout(SHEET_SETTLE_MS);
  await page.mouse.move(60, fromY);
  await page.mouse.down();
  await page.mouse.move(60, toY, { steps: 12 });
  await page.mouse.up();
}

async function captureState(page, expectedText, name, options = {}) {
  await page.getByText(expectedText).first().waitFor();
  await captureScreen(page, `nearby/${name}`, options);
}

async function captureDetails(page, poiName, name, options = {}) {
  await page.getByText(poiName).dispatchEvent("click");
  await captureState(page, "Plan a trip here", name, options);
  await pressButton(page, "Close");
}

test("lists and details", async ({ page }) => {
  await openNearby(page);
  await captureState(page, "Haslar Marina", "list-ports", { includeSmall: true });
  await captureDetails(page, "Haslar Marina", "details-marina", { includeSmall: true });
  await selectCategory(page, "Lifeboats");
  await captureState(page, "Portsmouth Lifeboat", "list-lifeboats");
  await captureDetails(page, "Portsmouth Lifeboat", "details-lifeboat");
  await selectCategory(page, "Diving");
  await captureState(page, "HMS A1", "list-diving");
  await selectCategory(page, "VHF");
  await captureState(page, "KHM Portsmouth", "list-vhf", { includeSmall: true });
  await moveBoat(page, 50.58, -1.2);
  await page.getByText("KHM Portsmouth").waitFor({ state: "detached" });
  await captureDetails(page, "Boniface Down", "details-broadcast");
});

test("sheet positions", async ({ page }) => {
  await openNearby(page);
  await page.getByText("Haslar Marina").waitFor();
  await dragVertically(page, 376, 640);
  await dragVertically(page, 500, 400);
  await captureScreen(page, "nearby/map-panned");
  await dragVertically(page, 622, 60);
  await captureScreen(page, "nearby/list-expanded");
});

test("empty lists", async ({ page }) => {
  await openNearby(page);
  await moveBoat(page, 50.79, -0.11);
  await page.getByText("Brighton Marina").waitFor();
  await selectCategory(page, "Diving");
  await captureState(page, "Nothing within 25 km", "list-empty", { includeSmall: true });
  await moveBoat(page, 49.69, -1.5);
  await captureState(page, "We don’t cover this area", "list-outside-coverage");
});

test("offline", async ({ page }) => {
  await openNearby(page);
  await page.getByText("Haslar Marina").waitFor();
  await setPhoneState(page, { isConnected: false });
  await page.evaluate(
    (durationMs) => window.simulator.phone.clock.advanceTime(durationMs),
    8 * DAY_MS,
  );
  await selectCategory(page, "VHF");
  await captureState(page, "Unavailable offline", "offline-vhf", { includeSmall: true });
  await selectCategory(page, "Diving");
  await captureState(page, "dive sites aren’t saved", "offline-no-cache");
  await selectCategory(page, "Ports");
  await captureState(page, "This list may be out of date", "offline-expired");
  await moveBoat(page, 50.77, -1.29);
  await captureState(page, "This list may be incomplete", "offline-incomplete");
});

test("loading and error", async ({ page }) => {
  const pendingRoute = new Promise((resolve) => page.route("**/getNearby*", resolve));
  await openNearby(page);
  const route = await pendingRoute;
  await captureScreen(page, "nearby/list-loading");
  await route.continue({ url: route.request().url().replace("radiusKm=30", "radiusKm=0") });
  await captureState(page, "Couldn’t load", "list-error");
});

test("longest name", async ({ page }) => {
  const name = "Llanfairpwllgwyngyll and Menai Strait Community Yacht Haven.";
  await page.route("**/getNearby*", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace("Haslar Marina", name) });
  });
  await openNearby(page);
  await captureState(page, name, "list-long-name", { includeSmall: true });
  await captureDetails(page, name, "details-long-name", { includeSmall: true });
});

test("position", async ({ page }) => {
  const setAccess = (overrides) =>
    setPhoneState(page, { locationAccess: { ...GRANTED_ACCESS, ...overrides } });

  await openNearby(page, { position: null });
  await captureScreen(page, "nearby/position-locating");
  await selectCategory(page, "VHF");
  await captureState(page, "No position yet", "position-no-fix");
  await selectCategory(page, "Ports");
  await setAccess({ permission: "undetermined" });
  await captureState(page, "See what’s around you", "position-permission", { includeSmall: true });
  await setAccess({ permission: "denied" });
  await captureState(page, "Nearby needs your location", "position-denied");
  await setAccess({ isEnabled: false });
  await captureState(page, "Location is switched off", "position-off");
  await moveBoat(page, 50.785, -1.108);
  await setAccess({ isPrecise: false });
  await captureState(page, "Your position is approximate", "position-approximate");
});
