import type { PhoneNumber } from "libphonenumber-js/mobile";
import exampleNumbers from "libphonenumber-js/mobile/examples";

import {
  parsePhoneNumber,
  type PhoneNumberError,
  type PhoneNumberResult,
} from "./parsePhoneNumber";

/** Ranges that begin like a mobile number, but belong to pagers, call forwarding or service lines. */
const NON_MOBILE_PREFIXES = ["+4470", "+4476", "+35381", "+4913", "+4918", "+4919"];

/**
 * The metadata lists only the mobile ranges that were allocated when it was built. A number outside
 * them passes if it has the first digit and the length of its country's example mobile number.
 */
function getMobileError(phoneNumber: PhoneNumber): PhoneNumberError | null {
  if (phoneNumber.isValid()) return null;
  if (NON_MOBILE_PREFIXES.some((prefix) => phoneNumber.number.startsWith(prefix)))
    return "NOT_MOBILE";

  const { nationalNumber } = phoneNumber;
  const [country] = phoneNumber.getPossibleCountries();
  const example = country && exampleNumbers[country];
  if (!example || nationalNumber[0] !== example[0]) return "NOT_MOBILE";
  if (nationalNumber.length === example.length) return null;
  return nationalNumber.length < example.length ? "TOO_SHORT" : "TOO_LONG";
}

/** Like `parseMobileNumber`, but a failure names its cause. */
export function validateMobileNumber(text: string, defaultCountry: string): PhoneNumberResult {
  const result = parsePhoneNumber(text, defaultCountry);
  const error = result.phoneNumber && getMobileError(result.phoneNumber);
  return error ? { error } : result;
}

/** Returns the E.164 form of a number that can receive a text, or else null. */
export function parseMobileNumber(text: string, defaultCountry: string): string | null {
  return validateMobileNumber(text, defaultCountry).phoneNumber?.number ?? null;
}
