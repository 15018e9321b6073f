import { describeListWarning } from "./describeListWarning";
import { HOUR_MS } from "../../../domain/units";

const position = { fix: { accuracyM: 8 }, fixAgeMs: 0 };

it("has no warning for a current list and a new, precise fix", () => {
  expect(describeListWarning("current", position)).toBeNull();
});

it("warns of an approximate fix", () => {
  const warning = describeListWarning("current", { ...position, fix: { accuracyM: 3000 } });

  expect(warning.title).toBe("Your position is approximate");
});

it("combines an old fix and an incomplete list in one warning", () => {
  const warning = describeListWarning("incomplete", { ...position, fixAgeMs: 2 * HOUR_MS });

  expect(warning).toEqual({
    title: "Your position is 2 h old",
    message: expect.stringContaining("closer places may be missing"),
    canRetry: true,
  });
});
