import { formatBearing, summarisePoi } from "./describePoi";

it.each([
  [{ type: "marina", channel: "80" }, "Marina · Ch 80"],
  [{ type: "harbour", channel: "16;12" }, "Harbour · Ch 16 or 12"],
  [{ type: "safetyBroadcast", broadcastChannel: "63" }, "Listen only · Ch 63"],
  [{ type: "typeOfALaterDataset" }, "Place"],
])("summarises %j as %s", (tags, expected) => {
  expect(summarisePoi({ tags })).toBe(expected);
});

it.each([
  [4.6, "005°"],
  [270, "270°"],
  [359.7, "000°"],
])("formats a bearing of %d as %s", (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});
