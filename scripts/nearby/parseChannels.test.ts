import { parseChannels } from "./parseChannels";

it.each([
  ["09", ["9"]],
  ["10;16", ["10", "16"]],
  ["9 - 16 - 11", ["9", "16", "11"]],
  ["66a", ["66A"]],
  ["VHF 9", ["9"]],
  ["Ch.12 or 14", ["12", "14"]],
  ["channel 72", ["72"]],
  ["[11]", ["11"]],
  ["74 (Humber Cruising, 24 h)", ["74"]],
  ["80/M", ["80", "M"]],
])("reads %j as %j", (value, expected) => {
  expect(parseChannels(value)).toEqual(expected);
});

it.each(["156.8", "156,8", "156.800 MHz", "45", "0", "12 from 9 to 17", "none", ""])(
  "returns null for %j",
  (value) => {
    expect(parseChannels(value)).toBeNull();
  },
);
