const TRANSITION_MS = 600;
const SMALL_VIEWPORT = { width: 320, height: 568 };

async function saveScreenshot(page, name, options) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${name}.png`, ...options });
}

/** Writes `screenshots/<name>.light.png` and `.dark.png`, and `.small.png` at 320×568 if asked. */
export async function captureScreen(page, name, { includeSmall = false, fullPage = false } = {}) {
  await saveScreenshot(page, `${name}.light`, { fullPage });
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, `${name}.dark`, { fullPage });
  await page.emulateMedia({ colorScheme: "light" });
  if (!includeSmall) return;

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.waitForTimeout(TRANSITION_MS);
  await saveScreenshot(page, `${name}.small`, { fullPage });
  await page.setViewportSize(viewport);
}
