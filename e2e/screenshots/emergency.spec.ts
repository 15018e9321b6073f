import { test } from "@playwright/test";

import { saveVessel } from "../../api/vessels/saveVessel";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { advanceMinutes, openPassage, pressRow, waitForText } from "../support/activeTrip";
import { captureScreen } from "../support/captureScreen";
import { saveLongestNames } from "../support/longestNames";
import { openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

test("during a trip on iPhone", async ({ page }) => {
  await openPassage(page);
  await pressButton(page, "Emergency");
  await captureScreen(page, "emergency/help", { includeSmall: true });

  await pressRow(page, "Assistance.");
  await captureScreen(page, "emergency/sheet-assistance-number");
  await pressButton(page, "Close");

  await pressRow(page, "Radio call");
  await captureScreen(page, "emergency/radio-mayday", { includeSmall: true });
  await page.getByRole("radio", { name: "Pan-Pan" }).click();
  await captureScreen(page, "emergency/radio-pan-pan");
  await pressButton(page, "Back");

  await page.evaluate(() => {
    window.simulator.followTrack([]);
    window.services.sms.openComposer = async () => "cancelled";
  });
  await setPhoneState(page, { position: null });
  await advanceMinutes(page, 12);
  await pressRow(page, "Emergency.");
  await waitForText(page, "Your contacts were not texted");
  await captureScreen(page, "emergency/help-stale-and-not-texted");
});

test("without a trip or a position on Android", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  const { updatedAt, ...vessel } = skipper.account.vessels[0];
  await saveLongestNames(skipper);
  await saveVessel(skipper.api, { ...vessel, id: crypto.randomUUID(), name: "Puffin" });
  await openSignedInApp(page, { os: "android", skipper });
  await setPhoneState(page, {
    locationAccess: { permission: "undetermined", isPrecise: true, isEnabled: true },
  });

  await pressRow(page, "Radio call");
  await waitForText(page, "Position unavailable");
  await captureScreen(page, "emergency/radio-no-position");

  await pressButton(page, "Allow location");
  await page.getByRole("radio", { name: "Wandering Albatross" }).click();
  await waitForText(page, "Your position");
  await captureScreen(page, "emergency/radio-longest-name");

  await pressButton(page, "Back");
  await page.evaluate(() => {
    window.services.tracker.getBestFix = () => new Promise(() => {});
  });
  await pressRow(page, "Radio call");
  await captureScreen(page, "emergency/radio-locating");
});

test("after a render error", async ({ page }) => {
  await openPassage(page);
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
  await page.evaluate(() => {
    window.services.components.MapView = () => {
      throw new Error("Render failed");
    };
  });
  await advanceMinutes(page, 5);
  await waitForText(page, "Something went wrong");
  await captureScreen(page, "emergency/crash", { includeSmall: true });
});
