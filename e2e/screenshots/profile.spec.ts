import { expect, test } from "@playwright/test";

import { saveChecklist } from "../../api/checklist/saveChecklist";
import { saveVessel } from "../../api/vessels/saveVessel";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { MINUTE_MS } from "../../domain/units";
import { buildVesselRequest } from "../../tests/support/accountRequests";
import { captureScreen } from "../support/captureScreen";
import { fillFields } from "../support/fillFields";
import { saveLongestNames } from "../support/longestNames";
import { openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

async function openProfile(page, skipper = undefined) {
  await openSignedInApp(page, { skipper });
  await page.getByRole("tab", { name: "Profile" }).click();
}

test("profile and details", async ({ page }) => {
  await openProfile(page);
  await captureScreen(page, "profile/profile-filled", { includeSmall: true });

  await pressButton(page, "Safety and data credits");
  await captureScreen(page, "profile/safety-top");
  await page.getByText("Maritime and Coastguard Agency").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile/safety-credits");
  await pressButton(page, "Back");

  await pressButton(page, "Delete account");
  await captureScreen(page, "profile/delete-account", { includeSmall: true });
  await pressButton(page, "Back");

  await pressButton(page, /^Your details/);
  await captureScreen(page, "profile/details-filled");
  await fillFields(page, { "Assistance number (optional)": "020 7946 0018" });
  await setPhoneState(page, { isConnected: false });
  await pressButton(page, "Save details");
  await captureScreen(page, "profile/details-offline");
  await pressButton(page, "Back");
  await captureScreen(page, "profile/details-discard");
});

test("offline", async ({ page }) => {
  await page.clock.install();
  await openProfile(page);
  await page.clock.fastForward(2 * MINUTE_MS);
  await setPhoneState(page, { isConnected: false });
  await page.getByText("Showing what’s saved on this phone").waitFor();
  await captureScreen(page, "profile/profile-offline");
});

test("vessels", async ({ page }) => {
  await openProfile(page);
  await pressButton(page, /^Vessels/);
  await pressButton(page, "Add a vessel");
  await captureScreen(page, "profile/vessel-empty");
  await pressButton(page, "Save vessel");
  await captureScreen(page, "profile/vessel-invalid");
  await pressButton(page, "Back");

  await pressButton(page, /^Tern/);
  await captureScreen(page, "profile/vessel-filled", { includeSmall: true });
  await page.getByText("Delete vessel").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile/vessel-identification");
  await pressButton(page, "Delete vessel");
  await captureScreen(page, "profile/vessel-delete-last");
  await pressButton(page, "Delete");
  await page.getByText("No vessels").waitFor();
  await captureScreen(page, "profile/vessels-empty");
});

test("contacts", async ({ page }) => {
  await openProfile(page);
  await pressButton(page, /^Emergency contacts/);
  await captureScreen(page, "profile/contacts-filled", { includeSmall: true });

  for (const name of [/^Sam Marsh/, /^Priya Nair/]) {
    await pressButton(page, name);
    await pressButton(page, "Delete contact");
    await pressButton(page, "Delete");
  }
  await page.getByText("No emergency contacts").waitFor();
  await captureScreen(page, "profile/contacts-empty");

  await pressButton(page, "Add a contact");
  await fillFields(page, { Name: "Sam Marsh", "Mobile number": "07700 900123" });
  await pressButton(page, "Save contact");
  await captureScreen(page, "profile/contact-invalid");
  await fillFields(page, { "Mobile number": "07700 900456" });
  await pressButton(page, "Save contact");
  await page.getByText("Let Sam know").waitFor();
  await captureScreen(page, "profile/contact-introduction", { includeSmall: true });
});

test("checklist", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await saveChecklist(skipper.api, { items: [] });
  await openProfile(page, skipper);
  await pressButton(page, /^Safety checklist/);
  await captureScreen(page, "profile/checklist-empty");

  await pressButton(page, "Use the starter list");
  await captureScreen(page, "profile/checklist-filled", { includeSmall: true });

  const { x, y } = await page.getByText("Lifejackets on everyone").boundingBox();
  await page.mouse.move(x - 24, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 24, y + 160, { steps: 75 });
  await captureScreen(page, "profile/checklist-dragging");
  await page.mouse.up();

  await pressButton(page, "Lifejackets on everyone");
  await expect(page.getByText("Item 3 of 8")).toBeVisible();
  await captureScreen(page, "profile/checklist-item-sheet");
  await pressButton(page, "Done");

  await fillFields(page, { "New item": "Kill cord attached" });
  await pressButton(page, "Add item");
  await pressButton(page, "Write a new item");
  await expect(page.getByLabel("New item", { exact: true })).toBeFocused();
  await captureScreen(page, "profile/checklist-new-item");
});

test("during a trip", async ({ page }) => {
  await openProfile(page);
  await page.evaluate(() =>
    window.services.tracker.startTrip({ mode: "trackOnly", intervalSec: 300 }),
  );
  await pressButton(page, /^Sign out/);
  await captureScreen(page, "profile/sign-out-blocked");
  await pressButton(page, "OK");
  await pressButton(page, "Delete account");
  await captureScreen(page, "profile/delete-account-blocked");
  await pressButton(page, "Back");

  await page.evaluate(() => window.services.auth.signOut());
  await page.getByRole("heading", { name: "Profile" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile/profile-expired");
  await pressButton(page, "Sign in again");
  await captureScreen(page, "auth/sign-in-again");
});

test("longest names", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await saveLongestNames(skipper);
  await saveVessel(skipper.api, buildVesselRequest());
  await openProfile(page, skipper);
  await captureScreen(page, "profile/profile-longest", { includeSmall: true });
  await pressButton(page, /^Vessels/);
  await captureScreen(page, "profile/vessels-longest");
  await pressButton(page, "Back");
  await pressButton(page, /^Emergency contacts/);
  await captureScreen(page, "profile/contacts-longest", { includeSmall: true });
});
