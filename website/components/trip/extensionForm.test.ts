import { createExtensionFormSchema, CUSTOM_EXTENSION } from "./extensionForm";
import { HOUR_MS } from "../../../domain/units";

const NOW = Date.parse("2027-06-12T10:00:00Z");

function parseHours(hours) {
  return createExtensionFormSchema(NOW + HOUR_MS, NOW).safeParse({
    choice: CUSTOM_EXTENSION,
    hours,
  });
}

it("adds hours typed with a comma to the current ETA", () => {
  expect(parseHours("4,5").data).toEqual({ etaAt: NOW + 5.5 * HOUR_MS });
});

it.each(["", "0", "-2", "soon"])("asks for a number of hours instead of %j", (hours) => {
  expect(parseHours(hours).error.issues[0].message).toMatch(/^Enter a number of hours/);
});

it("names the limit for an ETA more than 30 days ahead", () => {
  expect(parseHours("720").error.issues[0].message).toMatch(/at most 30 days/);
});
