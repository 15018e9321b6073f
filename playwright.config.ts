import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { PREVIEW_PORT, PREVIEW_URL } from "./dev/config";

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  // The tests share the emulated server's clock.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `expo start dev/preview --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    env: { EXPO_OFFLINE: "1", CI: "1" },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
