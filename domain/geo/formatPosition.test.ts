import { formatDecimalDegrees, formatDegreesMinutes, formatSpokenPosition } from "./formatPosition";

it.each([
  ["pads degrees and minutes", { lat: 50.759, lon: -1.218 }, "50°45.540′N 001°13.080′W"],
  ["keeps the hemisphere under one degree", { lat: -0.1, lon: -0.5 }, "00°06.000′S 000°30.000′W"],
  [
    "carries rounded minutes into the degrees",
    { lat: 50.9999999, lon: 179.9999999 },
    "51°00.000′N 180°00.000′E",
  ],
])("%s", (_behaviour, position, expected) => {
  expect(formatDegreesMinutes(position)).toBe(expected);
});

it("spells a position out for reading aloud", () => {
  expect(formatSpokenPosition({ lat: 50.759, lon: -1.218 })).toBe(
    "50 degrees 45.5 minutes north, 1 degree 13.1 minutes west",
  );
});

it("writes decimal degrees with five decimals", () => {
  expect(formatDecimalDegrees({ lat: 50.76, lon: -0.5 })).toBe("50.76000, -0.50000");
});
