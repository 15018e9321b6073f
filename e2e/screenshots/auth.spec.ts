import { test } from "@playwright/test";

import { createUniqueLogin, signUp } from "../../dev/seed/createSkipper";
import { captureScreen } from "../support/captureScreen";
import { fillFields } from "../support/fillFields";
import { openApp, pressButton, setPhoneState, signIn } from "../support/previewApp";

test("sign in and reset password", async ({ page }) => {
  const { login } = await signUp(createUniqueLogin());
  await openApp(page);
  await captureScreen(page, "auth/sign-in-empty", { includeSmall: true });

  await pressButton(page, "Sign in");
  await captureScreen(page, "auth/sign-in-invalid");

  const pendingRoute = new Promise((resolve) => page.route(/signInWithPassword/, resolve));
  await signIn(page, { ...login, password: "incorrect" });
  await captureScreen(page, "auth/sign-in-loading");
  await (await pendingRoute).continue();
  await page.getByText("Couldn’t sign in").waitFor();
  await captureScreen(page, "auth/sign-in-refused");

  await pressButton(page, "Forgot password?");
  await captureScreen(page, "auth/reset-password-filled");
  await pressButton(page, "Send reset link");
  await page.getByText("Check your email", { exact: true }).waitFor();
  await captureScreen(page, "auth/reset-password-sent");
});

test("account loading", async ({ page }) => {
  const { login } = await signUp(createUniqueLogin());
  await openApp(page);
  const pendingRoute = new Promise((resolve) => page.route(/getAccount/, resolve, { times: 1 }));
  await signIn(page, login);
  const route = await pendingRoute;
  await captureScreen(page, "auth/account-loading");

  await route.abort();
  await captureScreen(page, "auth/account-offline");

  await pressButton(page, "Try again");
  await page.getByText("0 of 3 done").waitFor();
  await captureScreen(page, "auth/complete-registration-no-profile");
});

test("registration", async ({ page }) => {
  const { email, password } = createUniqueLogin();
  await openApp(page);
  await pressButton(page, "Create an account");
  await captureScreen(page, "auth/register-empty", { includeSmall: true });

  await fillFields(page, { "Mobile number": "020 7946 0018", Email: "jo@", Password: "short" });
  await pressButton(page, "Create account");
  await captureScreen(page, "auth/register-invalid");

  await fillFields(page, {
    "Full name": "Jo Marsh",
    "Mobile number": "07700 900123",
    Email: email,
    Password: password,
  });
  await setPhoneState(page, { isConnected: false });
  await pressButton(page, "Create account");
  await captureScreen(page, "auth/register-offline");

  await setPhoneState(page, { isConnected: true });
  await pressButton(page, "Create account");
  await page.getByText("1 of 3 done").waitFor();
  await captureScreen(page, "auth/complete-registration", { includeSmall: true });

  await pressButton(page, "Add a vessel");
  await fillFields(page, {
    "Vessel name": "Tern",
    "Length in metres": "7,5",
    "Hull colour": "White",
  });
  await page.getByRole("radio", { name: "Sailing boat" }).click();
  await pressButton(page, "Save vessel");
  await pressButton(page, "Refresh");
  await captureScreen(page, "auth/complete-registration-refreshed");

  await pressButton(page, "Add a contact");
  await fillFields(page, { Name: "Sam Marsh", "Mobile number": "07700 900456" });
  await pressButton(page, "Save contact");
  await pressButton(page, "Not now");
  await page.getByText("Before you set off").waitFor();
  await captureScreen(page, "auth/disclaimer", { includeSmall: true });
});
