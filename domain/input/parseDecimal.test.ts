import fc from "fast-check";

import { parseDecimal } from "./parseDecimal";

it.each([
  ["7.5", 7.5],
  ["7,5", 7.5],
  ["7·5", 7.5],
  ["7。5", 7.5],
  [" 12 ", 12],
  [".5", 0.5],
  ["5,", 5],
  ["0,125", 0.125],
  ["7.125", 7.125],
  ["−1,5", -1.5],
  ["٧٫٥", 7.5],
  ["७.५", 7.5],
  ["７．５", 7.5],
  ["\u200E7.5\u00A0", 7.5],
])("parses %j as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(["", " ", ".", "7 5", "7.5.1", "1,234.5", "7ft", "7²", "1e3", "0x10", "Infinity"])(
  "returns null for the invalid text %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it("returns null when the comma could be a thousands separator", () => {
  expect(parseDecimal("1,250")).toBeNull();
});

it("returns null or a finite number for arbitrary text", () => {
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d.,+ -]*$/));

  fc.assert(
    fc.property(text, (input) => Number.isFinite(parseDecimal(input) ?? 0)),
    { seed: 1, numRuns: 2000 },
  );
});
