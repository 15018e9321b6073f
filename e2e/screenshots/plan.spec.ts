import { test } from "@playwright/test";

import { saveChecklist } from "../../api/checklist/saveChecklist";
import { saveVessel } from "../../api/vessels/saveVessel";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { HOUR_MS } from "../../domain/units";
import { captureScreen } from "../support/captureScreen";
import { advanceTime, openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

const buildAccess = (permission, isEnabled = true) => ({ permission, isEnabled, isPrecise: true });

async function enterPoint(page, rowName, positionText, name = "") {
  await pressButton(page, rowName);
  await page.getByLabel("Position", { exact: true }).fill(positionText);
  await page.getByLabel("Name (optional)").fill(name);
  await pressButton(page, "Save");
}

test("planner steps", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  const { updatedAt, ...vessel } = skipper.account.vessels[0];
  const kayak = { name: "Skerry", type: "kayak", lengthM: 5.2, hullColour: "Yellow" };
  await saveVessel(skipper.api, { ...vessel, ...kayak, id: crypto.randomUUID() });
  await openSignedInApp(page, { skipper });

  await pressButton(page, /^Plan trip/);
  await pressButton(page, "More persons on board");
  await captureScreen(page, "plan/details", { includeSmall: true });

  await pressButton(page, "Next");
  await captureScreen(page, "plan/route-empty");
  await pressButton(page, "Use my position");
  await pressButton(page, /^Destination,/);
  await page.getByLabel("Position", { exact: true }).fill("50 76.26 N 1 17.7 W");
  await pressButton(page, "Save");
  await captureScreen(page, "plan/point-sheet-error");
  await page.getByLabel("Position", { exact: true }).fill("50 46.26 N 1 17.7 W");
  await captureScreen(page, "plan/point-sheet");
  await pressButton(page, "Save");
  await enterPoint(page, /^Waypoint,/, "50 45.3 N 1 10.2 W");
  await captureScreen(page, "plan/route");

  await pressButton(page, "Next");
  await captureScreen(page, "plan/eta", { includeSmall: true });
  await page.getByLabel("Average speed").fill("75");
  await captureScreen(page, "plan/eta-speed-error");
  await page.getByLabel("Average speed").fill("6");

  await pressButton(page, "Next");
  await page.getByRole("checkbox", { name: "Lifejackets for everyone" }).click();
  await page.getByRole("checkbox", { name: "Forecast and tides checked" }).click();
  await captureScreen(page, "plan/checklist", { includeSmall: true });
  await page.getByLabel("Note for rescuers").fill("Blue Golf in the Haslar car park");

  await pressButton(page, "Next");
  await captureScreen(page, "plan/summary", { includeSmall: true });
  await pressButton(page, /^Position reports/);
  await captureScreen(page, "plan/summary-interval-sheet");
  await pressButton(page, "Close");

  // A mounted sheet keeps its old safe area, so this screen is opened after the resize.
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, /nm one way/);
  await captureScreen(page, "plan/route-small");
});

test("out and back with an ETA override", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await saveChecklist(skipper.api, { items: [] });
  await openSignedInApp(page, { skipper });
  await pressButton(page, /^Plan trip/);
  await pressButton(page, "Next");
  await pressButton(page, "Use my position");
  await page.getByRole("radio", { name: "Out and back" }).click();
  await enterPoint(page, /^Turning point,/, "50 40.08 N 0 57.15 W", "Nab Tower");
  await captureScreen(page, "plan/route-out-and-back");

  await pressButton(page, "Next");
  await page.getByRole("button", { name: "More hours on site" }).click({ clickCount: 3 });
  await page.getByRole("radio", { name: "Leaving later" }).click();
  await captureScreen(page, "plan/eta-out-and-back", { includeSmall: true });
  await pressButton(page, /^Departure day/);
  await captureScreen(page, "plan/eta-calendar-sheet");
  await pressButton(page, "Close");
  await pressButton(page, "Set your own ETA");
  await captureScreen(page, "plan/eta-override-sheet");
  await pressButton(page, "Save");
  await captureScreen(page, "plan/eta-overridden");

  await pressButton(page, "Next");
  await captureScreen(page, "plan/checklist-empty");
  await pressButton(page, "Next");
  await advanceTime(page, HOUR_MS, HOUR_MS);
  await captureScreen(page, "plan/summary-eta-early");
  await advanceTime(page, 5 * HOUR_MS, HOUR_MS);
  await captureScreen(page, "plan/summary-eta-passed");
});

test("the route step without a position", async ({ page }) => {
  await openSignedInApp(page);
  await setPhoneState(page, { locationAccess: buildAccess("undetermined"), position: null });
  await pressButton(page, /^Plan trip/);
  await pressButton(page, "Next");
  await captureScreen(page, "plan/route-no-permission");

  await pressButton(page, /^Start,/);
  await pressButton(page, "Use my position");
  await captureScreen(page, "plan/point-sheet-permission");
  await pressButton(page, "Continue");
  await page.getByText("No position yet").waitFor();
  await captureScreen(page, "plan/point-sheet-no-position");
});

test("track only and the Start prompts", async ({ page }) => {
  await openSignedInApp(page, { os: "android" });
  await pressButton(page, /^Track only/);
  await captureScreen(page, "plan/track-only", { includeSmall: true });

  await setPhoneState(page, { locationAccess: buildAccess("denied") });
  await pressButton(page, "Start tracking");
  await captureScreen(page, "plan/start-location-denied");
  await pressButton(page, "Close");

  await setPhoneState(page, { locationAccess: buildAccess("undetermined", false) });
  await pressButton(page, "Start tracking");
  await captureScreen(page, "plan/start-location-off");
  await setPhoneState(page, { locationAccess: buildAccess("undetermined") });
  await captureScreen(page, "plan/start-location-on");
  await pressButton(page, "Continue");
  await captureScreen(page, "plan/start-permission", { includeSmall: true });
  await pressButton(page, "Continue");
  await captureScreen(page, "plan/start-permission-always");
  await pressButton(page, "Continue");
  await captureScreen(page, "plan/start-battery-warning");
});
