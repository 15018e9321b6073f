import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
  type ValidatePhoneNumberLengthResult,
} from "libphonenumber-js/mobile";

import { normaliseNumericText } from "./normaliseText";
import { phoneNumberSchema } from "../primitives";

export type PhoneNumberError = ValidatePhoneNumberLengthResult | "HAS_EXTENSION" | "NOT_MOBILE";

export type PhoneNumberResult =
  | { phoneNumber: PhoneNumber; error?: undefined }
  | { phoneNumber?: undefined; error: PhoneNumberError };

function parseDialString(dialString: string, country: string): PhoneNumberResult {
  const options = {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    // Extraction would silently take the first of two numbers, or stop at a mistyped letter.
    extract: false,
  };
  const phoneNumber = parsePhoneNumberFromString(dialString, options);
  if (!phoneNumber?.isPossible() || !phoneNumberSchema.safeParse(phoneNumber.number).success) {
    return { error: validatePhoneNumberLength(dialString, options) ?? "INVALID_LENGTH" };
  }
  return phoneNumber.ext ? { error: "HAS_EXTENSION" } : { phoneNumber };
}

/** Parses a mobile or landline number. `defaultCountry` (ISO 3166-1) applies to a national one. */
export function parsePhoneNumber(text: string, defaultCountry: string): PhoneNumberResult {
  const dialString = normaliseNumericText(text).replace(/^tel:|[\s()]/gi, "");
  const country = defaultCountry.toUpperCase();
  const result = parseDialString(dialString, country);
  // People type 00 also in countries whose international prefix is another, such as 011 or 0011.
  return result.error && dialString.startsWith("00")
    ? parseDialString(dialString.replace("00", "+"), country)
    : result;
}
