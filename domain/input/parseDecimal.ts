import { normaliseNumericText } from "./normaliseText";

/** `1,250` is 1250 in Britain and 1.25 in Germany. */
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const DECIMAL = /^[+-]?(\d{1,15}(\.\d*)?|\.\d+)$/;

/** Parses a number typed with a decimal point or comma. Returns null if it is invalid or ambiguous. */
export function parseDecimal(text: string): number | null {
  const typed = normaliseNumericText(text).replace("−", "-");
  if (AMBIGUOUS_COMMA.test(typed)) return null;
  const decimal = typed.replace(/[,٫，．。·]/, ".");
  return DECIMAL.test(decimal) ? Number(decimal) : null;
}
