import { expect, test } from "@playwright/test";

import { listAxeViolations } from "./support/accessibility";
import { fillFields } from "./support/fillFields";
import { openApp, pressButton, signIn } from "./support/previewApp";
import {
  endActiveTrip,
  getServerTime,
  registerOverdueTrip,
  registerServerTrip,
} from "./support/serverTrips";
import { addVesselAndContact, openSignedInWebsite, WEBSITE_URL } from "./support/websitePage";
import { saveProfile } from "../api/account/saveProfile";
import { getActiveTrip } from "../api/trips/getActiveTrip";
import { createSkipper, createUniqueLogin, signUp } from "../dev/seed/createSkipper";
import { HOUR_MS, MINUTE_MS } from "../domain/units";

let skipper;
test.beforeAll(async () => {
  skipper = await createSkipper(createUniqueLogin());
});
test.afterEach(() => endActiveTrip(skipper));

test("an account completed on the website lets the app's refresh reach Home", async ({
  page,
  context,
}) => {
  const { api, login } = await signUp(createUniqueLogin());
  await saveProfile(api, { name: "Jo Marsh", mobile: "+447700900123", assistanceNumber: null });
  await openApp(page);
  await signIn(page, login);
  await page.getByRole("button", { name: "Refresh" }).waitFor();
  const website = await context.newPage();
  await openSignedInWebsite(website, login);
  await website.getByText("Finish registering").waitFor();
  expect(await listAxeViolations(website)).toEqual([]);

  await addVesselAndContact(website);
  await pressButton(page, "Refresh");

  await pressButton(page, "I understand");
  await expect(page.getByRole("button", { name: /^Plan trip/ })).toBeVisible();
});

test("explains a wrong password", async ({ page }) => {
  await page.goto(WEBSITE_URL);

  await signIn(page, { ...skipper.login, password: "wrong-password" });

  await expect(page.getByRole("alert")).toContainText("That email and password don’t match");
  expect(await listAxeViolations(page)).toEqual([]);
});

test("requests a reset link for the address typed at sign-in", async ({ page }) => {
  await page.goto(WEBSITE_URL);
  await fillFields(page, { Email: `${skipper.login.email.toUpperCase()} ` });

  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send reset link");

  await expect(page.getByRole("status")).toContainText(`If ${skipper.login.email} has an account`);
});

test("forgets the login when the tab closes", async ({ page, context }) => {
  await openSignedInWebsite(page, skipper.login);
  await page.close();

  const newPage = await context.newPage();
  await newPage.goto(WEBSITE_URL);

  await expect(newPage.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("extends an overdue trip from the server's time on a device whose clock is wrong", async ({
  page,
}) => {
  await registerOverdueTrip(skipper);
  await page.clock.setSystemTime(Date.now() - 3 * HOUR_MS);
  await openSignedInWebsite(page, skipper.login);
  await page.getByText("You’re overdue").waitFor();
  expect(await listAxeViolations(page)).toEqual([]);

  await pressButton(page, "Extend ETA");
  await pressButton(page, "Save new ETA");

  await expect(page.getByText("Sail plan registered")).toBeVisible();
  const { etaAt } = await getActiveTrip(skipper.api);
  expect(Math.abs(etaAt - (await getServerTime()) - HOUR_MS)).toBeLessThan(MINUTE_MS);
});

test("says that a trip has ended only once the server has the End", async ({ page }) => {
  await registerServerTrip(skipper);
  await page.route("**/endTrip", (route) => route.fulfill({ body: "Marina Wi-Fi" }), { times: 1 });
  await openSignedInWebsite(page, skipper.login);
  await pressButton(page, "End trip");

  await pressButton(page, "End trip now");
  await expect(page.getByText("The trip may not have ended")).toBeVisible();
  await pressButton(page, "End trip now");

  await expect(page.getByText("Trip ended")).toBeVisible();
  expect(await getActiveTrip(skipper.api)).toBeNull();
});

test("explains why the active trip's vessel cannot be deleted", async ({ page }) => {
  await registerServerTrip(skipper);
  await openSignedInWebsite(page, skipper.login);
  page.on("dialog", (confirmation) => confirmation.accept());

  await pressButton(page, "Edit Tern");
  await pressButton(page, "Delete vessel");

  await expect(page.getByRole("dialog")).toContainText("This vessel is on your active trip");
  expect(await listAxeViolations(page)).toEqual([]);
});

test("moves a contact up the order", async ({ page }) => {
  await openSignedInWebsite(page, skipper.login);

  await pressButton(page, "Move Priya Nair up");

  const rows = page.getByRole("region", { name: "Emergency contacts" }).getByRole("listitem");
  await expect(rows).toHaveText([/^Priya/, /^Sam/]);
});

test("keeps typed text when the user declines to discard it, however often", async ({ page }) => {
  await openSignedInWebsite(page, skipper.login);
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Lee" });
  page.on("dialog", (confirmation) => confirmation.dismiss());

  for (let count = 0; count < 3; count++) await page.keyboard.press("Escape");

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Lee");
});

test("edits the profile by keyboard and returns the focus", async ({ page }) => {
  await openSignedInWebsite(page, skipper.login);
  const editButton = page.getByRole("button", { name: "Edit your details" });

  await editButton.press("Enter");
  await page.keyboard.press("Tab");
  await page.keyboard.type("Zoë Marsh\n");

  await expect(page.getByRole("heading", { name: "Hello, Zoë" })).toBeVisible();
  await expect(editButton).toBeFocused();
});

test("refuses framing and scripts without the nonce", async ({ request }) => {
  const response = await request.get(WEBSITE_URL);

  expect(response.headers()["content-security-policy"]).toMatch(
    /frame-ancestors 'none'; script-src 'nonce-[^']+';/,
  );
});
