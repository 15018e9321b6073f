import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

/** Groups an E.164 number for reading. Example: `+44 7700 900123`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
