export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Example: `Sam, Priya and Lee`. Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function formatFirstNames(people: readonly { name: string }[]): string {
  return formatList(people.map(({ name }) => getFirstName(name)));
}

/** Examples: `1 report`, `3 reports`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns one decimal below 100 and none from there, for distances and speeds. */
export function formatMeasurement(value: number): string {
  return value.toFixed(value < 99.95 ? 1 : 0);
}
