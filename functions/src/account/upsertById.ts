/** Returns `items` with `item` replacing the one that has its id, or else appended. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  return index === -1 ? [...items, item] : items.with(index, item);
}
