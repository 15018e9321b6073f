import fc from "fast-check";
import { getCountries, getExampleNumber } from "libphonenumber-js/mobile";
import exampleNumbers from "libphonenumber-js/mobile/examples";

import { formatPhoneNumber } from "./formatPhoneNumber";
import { parseMobileNumber, validateMobileNumber } from "./parseMobileNumber";
import { phoneNumberSchema } from "../primitives";

const EXAMPLES = getCountries().map((country) => ({
  country,
  example: getExampleNumber(country, exampleNumbers),
}));

it.each([
  "07700 900123",
  "(07700) 900-123",
  "07700.900.123",
  "07700‑900‑123",
  "+44 7700 900123",
  "+44 (0)7700 900123",
  "(+44) 7700 900123",
  "0044 7700 900123",
  "447700900123",
  "tel:+447700900123",
  "\u202A+44\u00A07700\u202F900123\u202C",
  "٠٧٧٠٠٩٠٠١٢٣",
  "०७७००९००१२३",
  "＋４４７７００９００１２３",
])("parses %j in Britain", (text) => {
  expect(parseMobileNumber(text, "GB")).toBe("+447700900123");
});

it.each(["US", "AU", "ZZ"])("accepts the prefix 00 when the default country is %s", (country) => {
  expect(parseMobileNumber("0044 7700 900123", country)).toBe("+447700900123");
});

it("parses every country's example mobile number in national format", () => {
  const failures = EXAMPLES.filter(
    ({ country, example }) =>
      parseMobileNumber(example.formatNational(), country) !== example.number,
  );

  expect(failures.map(({ country }) => country)).toEqual([]);
});

it("parses the output of formatPhoneNumber back to the same number", () => {
  const numbers = EXAMPLES.map(({ example }) => example.number);

  expect(numbers.map((number) => parseMobileNumber(formatPhoneNumber(number), "GB"))).toEqual(
    numbers,
  );
});

it.each([
  ["020 7946 0018", "NOT_MOBILE"],
  ["+33 1 99 00 12 34", "NOT_MOBILE"],
  ["070 1234 5678", "NOT_MOBILE"],
  ["076 0012 3456", "NOT_MOBILE"],
  ["+353 818 123456", "NOT_MOBILE"],
  ["07700 90012", "TOO_SHORT"],
  ["07700 9001234", "TOO_LONG"],
  ["07700 900123 / 07700 900456", "TOO_LONG"],
  ["07700 900123 ext 4", "HAS_EXTENSION"],
  ["O7700 900123", "NOT_A_NUMBER"],
  ["+999 7700 900123", "INVALID_COUNTRY"],
])("rejects %j with %s", (text, expectedError) => {
  expect(validateMobileNumber(text, "GB")).toEqual({ error: expectedError });
});

it("accepts an Isle of Man mobile number, which is in the British pager range", () => {
  expect(parseMobileNumber("07624 123456", "GB")).toBe("+447624123456");
});

it("returns null for a national number when the default country is unknown", () => {
  expect(parseMobileNumber("07700 900123", "ZZ")).toBeNull();
});

it("returns null or E.164 for arbitrary text and country", () => {
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[+0][\d ()-]{7,20}$/));
  const country = fc.oneof(fc.string(), fc.constantFrom(...getCountries()));
  const resultSchema = phoneNumberSchema.nullable();

  fc.assert(
    fc.property(
      text,
      country,
      (...input) => resultSchema.safeParse(parseMobileNumber(...input)).success,
    ),
    { seed: 1, numRuns: 2000 },
  );
});
