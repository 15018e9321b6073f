import axe from "axe-core";

/** Returns axe's violations on `page` in the dark and the light colour scheme. */
export async function listAxeViolations(page) {
  await page.evaluate(axe.source);
  const descriptions = [];
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    const violations = await page.evaluate(
      async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
    );
    for (const { id, nodes } of violations) {
      descriptions.push(`${colorScheme}: ${id} at ${nodes.map(({ target }) => target).join(", ")}`);
    }
  }
  return descriptions;
}
