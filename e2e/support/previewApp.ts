import { PREVIEW_URL } from "../../dev/config";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";

/** Opens the app alone. In `page.evaluate`, the globals `simulator` and `services` control it. */
export async function openApp(page, { os = "ios" } = {}) {
  // Without Metro's sockets, an edit cannot reload the page during a test.
  await page.routeWebSocket(/.*/, () => {});
  await page.goto(`${PREVIEW_URL}/?os=${os}`, { timeout: 200_000 });
  await page.waitForFunction(() => "simulator" in window);
}

export async function signIn(page, { email, password }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
}

/** Opens the app on Home, signed in to `skipper` or else to a new and complete account. */
export async function openSignedInApp(page, { os = "ios", skipper = undefined } = {}) {
  skipper ??= await createSkipper(createUniqueLogin());
  await openApp(page, { os });
  await page.evaluate(
    ({ email, password }) => window.services.auth.signIn(email, password),
    skipper.login,
  );
  await page.getByRole("tab", { name: "Home" }).waitFor();
  return skipper;
}

export async function pressButton(page, name) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function setPhoneState(page, state) {
  await page.evaluate((newState) => {
    const { store } = window.simulator.phone;
    store.setState({ ...newState, isInForeground: false });
    store.setState({ isInForeground: true });
  }, state);
}

export async function advanceTime(page, durationMs, stepMs = undefined) {
  await page.evaluate((times) => window.simulator.advanceTime(...times), [durationMs, stepMs]);
}
