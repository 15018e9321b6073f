import anyAscii from "any-ascii";

/** Without `.`, `:`, `/` and `@`, no messaging app can turn a name into a web or mail link. */
const DISALLOWED_CHARACTERS = /[^A-Za-z0-9'&-]+/g;
const PHONE_NUMBER = /\d(?:[ -]*\d){6,}/g;

/** Returns `name` as one line of GSM-7 without links. It is empty if nothing can be kept. */
export function toSmsName(name: string): string {
  return anyAscii(name)
    .replace(DISALLOWED_CHARACTERS, " ")
    .replace(PHONE_NUMBER, " ")
    .replace(/ +/g, " ")
    .trim();
}

/** Cuts `name` at the end of a word, unless that would lose more than half of `maxLength`. */
export function shortenName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const spaceIndex = name.lastIndexOf(" ", maxLength);
  return name.slice(0, spaceIndex >= maxLength / 2 ? spaceIndex : maxLength);
}
