import { getBeaconRegisterUrl, getEmergencyNumber, getPhoneCountry } from "./country";

it.each([
  ["+447400123456", "999"],
  ["+447700900123", "999"],
  ["+353850123456", "112"],
  ["+12015550123", "911"],
  ["+61412345678", "000"],
  ["+64211234567", "111"],
  ["+4915123456789", "112"],
])("gives the mobile number %s the emergency number %s", (mobile, expected) => {
  expect(getEmergencyNumber(getPhoneCountry(mobile))).toBe(expected);
});

it("links to the international beacon register for a country without its own", () => {
  expect(getBeaconRegisterUrl("IE")).toBe("https://www.406registration.com");
});
