const DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run from 0 to 9, so a digit's offset is its value. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/**
 * Collapses whitespace and removes the control and format characters that pasting brings. The
 * zero-width joiner and non-joiner stay, because Persian and Indic spelling depends on them.
 */
export function normaliseText(text: string): string {
  return text
    .replace(/(?!\s|\u200C|\u200D)[\p{Cc}\p{Cf}]/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns `text` with ASCII digits and no invisible characters. */
export function normaliseNumericText(text: string): string {
  return normaliseText(text.replace(/\p{Cf}/gu, "")).replace(/\p{Nd}/gu, toAsciiDigit);
}
