import { parsePhoneNumberFromString } from "libphonenumber-js/min";

const INTERNATIONAL_EMERGENCY_NUMBER = "112";

const EMERGENCY_NUMBERS: Record<string, string> = {
  GB: "999",
  GG: "999",
  IM: "999",
  JE: "999",
  US: "911",
  CA: "911",
  AU: "000",
  NZ: "111",
};

const INTERNATIONAL_BEACON_REGISTER_URL = "https://www.406registration.com";

const BEACON_REGISTER_URLS: Record<string, string> = {
  GB: "https://www.gov.uk/register-406-beacons",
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
  return EMERGENCY_NUMBERS[country ?? ""] ?? INTERNATIONAL_EMERGENCY_NUMBER;
}

export function getBeaconRegisterUrl(country: string | null): string {
  return BEACON_REGISTER_URLS[country ?? ""] ?? INTERNATIONAL_BEACON_REGISTER_URL;
}
