import { iso1A2Code } from "@rapideditor/country-coder";

import { findEmergencyNumber } from "./emergencyNumber";
import { getEmergencyNumber } from "../country";

const BRITISH_MOBILE = "+447700900123";

it.each([
  ["the Solent", { lat: 50.759, lon: -1.218 }, "999"],
  ["the approaches to Cherbourg", { lat: 49.7, lon: -1.6 }, "112"],
  ["the Hauraki Gulf", { lat: -36.7, lon: 174.9 }, "111"],
  ["Bermuda", { lat: 32.3, lon: -64.7 }, "911"],
])("uses the country at the position in %s", (_area, position, expected) => {
  expect(findEmergencyNumber(position, "+61491570156")).toBe(expected);
});

it("uses the mobile's country on the open ocean", () => {
  expect(findEmergencyNumber({ lat: 45, lon: -30 }, BRITISH_MOBILE)).toBe("999");
});

it("uses the mobile's country without a position", () => {
  expect(findEmergencyNumber(null, BRITISH_MOBILE)).toBe("999");
});

it("returns 112 with neither a position nor a mobile", () => {
  expect(findEmergencyNumber(null, null)).toBe("112");
});

it("agrees with country-coder's borders on a one-degree grid", () => {
  const mismatches = [];

  for (let lat = -59.487; lat < 75; lat += 1) {
    for (let lon = -179.513; lon < 180; lon += 1) {
      const country = iso1A2Code([lon, lat], { level: "territory" });
      if (findEmergencyNumber({ lat, lon }, null) !== getEmergencyNumber(country))
        mismatches.push({ lat, lon, country });
    }
  }

  expect(mismatches).toEqual([]);
});
