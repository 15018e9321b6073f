import { test } from "@playwright/test";

import { createSkipper, createUniqueLogin, signUp } from "../../dev/seed/createSkipper";
import { captureScreen } from "../support/captureScreen";
import { saveLongestNames } from "../support/longestNames";
import { pressButton, signIn } from "../support/previewApp";
import { registerOverdueTrip, registerServerTrip } from "../support/serverTrips";
import {
  addVesselAndContact,
  openSignedInWebsite,
  saveDialog,
  WEBSITE_URL,
} from "../support/websitePage";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const QUERY_URL_PATTERN = /getAccount|getActiveTrip/;

let skipper;
test.beforeEach(async () => {
  skipper = await createSkipper(createUniqueLogin());
});

test("website: sign in", async ({ page }) => {
  await page.goto(WEBSITE_URL);
  await captureScreen(page, "website/sign-in-empty", { includeSmall: true });
  await signIn(page, { ...skipper.login, password: "wrong-password" });
  await page.getByText("Couldn’t sign in").waitFor();
  await captureScreen(page, "website/sign-in-error");
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send reset link");
  await page.getByText("Check your email").waitFor();
  await captureScreen(page, "website/reset-sent");
});

test("website: registration", async ({ page }) => {
  await openSignedInWebsite(page, (await signUp(createUniqueLogin())).login);
  await pressButton(page, "Add your details");
  await pressButton(page, "Save");
  await captureScreen(page, "website/profile-errors");
  await saveDialog(page, { Name: "Jo Marsh", "Mobile number": "07700 900123" });
  await captureScreen(page, "website/account-incomplete", { fullPage: true });
  await addVesselAndContact(page);
  await captureScreen(page, "website/account-completed", { fullPage: true });
});

test("website: loading and failure", async ({ page }) => {
  await page.route(QUERY_URL_PATTERN, () => {});
  await openSignedInWebsite(page, skipper.login);
  await captureScreen(page, "website/account-loading");
  await page.route(QUERY_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await page.getByText("Couldn’t load your account").waitFor();
  await captureScreen(page, "website/account-error");
});

test("website: an overdue trip", async ({ page, context }) => {
  await registerOverdueTrip(skipper);
  await openSignedInWebsite(page, skipper.login);
  await page.getByText("You’re overdue").waitFor();
  await captureScreen(page, "website/trip-overdue", { includeSmall: true, fullPage: true });
  await pressButton(page, "Extend ETA");
  await captureScreen(page, "website/trip-extend", { includeSmall: true });
  await pressButton(page, "Save new ETA");
  await page.getByText("Sail plan registered").waitFor();
  await captureScreen(page, "website/trip-monitored");

  await context.setOffline(true);
  await pressButton(page, "End trip");
  await pressButton(page, "End trip now");
  await captureScreen(page, "website/trip-end-offline");
  await context.setOffline(false);
  await pressButton(page, "End trip now");
  await page.getByText("Trip ended").waitFor();
  await captureScreen(page, "website/trip-ended");
});

test("website: the longest names", async ({ page }) => {
  await saveLongestNames(skipper);
  await registerServerTrip(skipper, { mode: "trackOnly" });
  await openSignedInWebsite(page, skipper.login);
  await page.getByText("Emergency contacts", { exact: true }).waitFor();
  await captureScreen(page, "website/account-longest-names", {
    includeSmall: true,
    fullPage: true,
  });
  await pressButton(page, "Edit Sam Marsh");
  await captureScreen(page, "website/contact-edit");
  await pressButton(page, "Close");
  await pressButton(page, "Add vessel");
  await captureScreen(page, "website/vessel-new", { includeSmall: true });
});

test("website: desktop", async ({ page }) => {
  await registerServerTrip(skipper);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(WEBSITE_URL);
  await captureScreen(page, "website/sign-in-desktop");
  await signIn(page, skipper.login);
  await page.getByText("Sail plan registered").waitFor();
  await captureScreen(page, "website/account-desktop");
  await pressButton(page, "Edit Tern");
  await captureScreen(page, "website/vessel-desktop");
});
