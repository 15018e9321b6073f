/** Returns `items` with `item` moved by `offset` indices, stopping at either end. */
export function moveItem<Item>(items: readonly Item[], item: Item, offset: number): Item[] {
  const newIndex = Math.max(0, items.indexOf(item) + offset);
  const others = items.filter((other) => other !== item);
  return [...others.slice(0, newIndex), item, ...others.slice(newIndex)];
}
