/** Returns an element that the server's markup always contains. */
export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The document has no element with id "${id}"`);
  return element;
}
