/** Fills the inputs of the topmost screen. `values` is keyed by label. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).last().fill(text);
  }
}
