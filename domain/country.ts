import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

const INTERNATIONAL_EMERGENCY_NUMBER = "112";

// After a change, run `npm run build:regions`.
const EMERGENCY_NUMBERS = [
  { number: "999", countries: ["GB", "GG", "IM", "JE", "GI", "VG", "FK"] },
  { number: "911", countries: ["US", "CA", "PR", "VI", "GU", "AS", "MP", "BM", "KY"] },
  { number: "000", countries: ["AU"] },
  { number: "111", countries: ["NZ"] },
];

const INTERNATIONAL_BEACON_REGISTER_URL = "https://www.406registration.com";

const UK_BEACON_REGISTER_URL = "https://www.gov.uk/register-406-beacons";

const BEACON_REGISTER_URLS: Record<string, string> = {
  GB: UK_BEACON_REGISTER_URL,
  GG: UK_BEACON_REGISTER_URL,
  IM: UK_BEACON_REGISTER_URL,
  JE: UK_BEACON_REGISTER_URL,
  US: "https://beaconregistration.noaa.gov",
  CA: "https://www.canada.ca/en/air-force/services/search-rescue/beacon-registry/information.html",
  AU: "https://www.beacons.amsa.gov.au",
  NZ: "https://beacons.org.nz",
};

/** Returns the ISO 3166-1 alpha-2 country of an E.164 number. */
export function getPhoneCountry(phoneNumber: string): string | null {
  const parsed = parsePhoneNumberFromString(phoneNumber);
  // A number outside the known ranges has no `country`; the calling code's main country is first.
  return parsed?.country ?? parsed?.getPossibleCountries()[0] ?? null;
}

export function getEmergencyNumber(country: string | null): string {
  const entry = EMERGENCY_NUMBERS.find(({ countries }) => countries.includes(country ?? ""));
  return entry?.number ?? INTERNATIONAL_EMERGENCY_NUMBER;
}

export function getBeaconRegisterUrl(country: string | null): string {
  return BEACON_REGISTER_URLS[country ?? ""] ?? INTERNATIONAL_BEACON_REGISTER_URL;
}
