import { getEmergencyNumber, getPhoneCountry } from "../country";

/** `countries` holds ISO 3166-1 alpha-2 codes. */
export type EmergencyCall = { emergencyNumber: string; countries: string[] };

/**
 * Returns each distinct emergency number that the overdue texts to `mobiles` name. A trip's contacts
 * share one link, so its page cannot tell which of them is reading.
 */
export function listEmergencyCalls(mobiles: readonly string[]): EmergencyCall[] {
  const countries = [...new Set(mobiles.map(getPhoneCountry))];
  return [...new Set(countries.map(getEmergencyNumber))].map((emergencyNumber) => ({
    emergencyNumber,
    countries: countries
      .filter((country) => country !== null)
      .filter((country) => getEmergencyNumber(country) === emergencyNumber),
  }));
}
