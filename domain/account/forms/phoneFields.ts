import * as z from "zod";

import { normaliseText } from "../../input/normaliseText";
import { validateMobileNumber } from "../../input/parseMobileNumber";
import {
  parsePhoneNumber,
  type PhoneNumberError,
  type PhoneNumberResult,
} from "../../input/parsePhoneNumber";

const ERROR_TEXTS: Record<PhoneNumberError, string> = {
  NOT_A_NUMBER: "Enter just the number, with no letters.",
  INVALID_COUNTRY: "Check the country code. Start with + and the code, such as +44.",
  TOO_SHORT: "That number is too short. Check for a missing digit.",
  TOO_LONG: "That number is too long. Enter one number, starting with + if it’s abroad.",
  INVALID_LENGTH: "That number has the wrong number of digits.",
  HAS_EXTENSION: "Enter a direct number, with no extension.",
  NOT_MOBILE:
    "That looks like a landline, which can’t receive texts. Enter a mobile, starting with + if it’s abroad.",
};

function unwrapResult(result: PhoneNumberResult, context: z.RefinementCtx): string {
  if (result.phoneNumber) return result.phoneNumber.number;
  context.addIssue(ERROR_TEXTS[result.error]);
  return z.NEVER;
}

const typedNumber = z.string().overwrite(normaliseText);

export function createMobileField(defaultCountry: string) {
  return typedNumber
    .min(1, "Enter a mobile number.")
    .transform((text, context) =>
      unwrapResult(validateMobileNumber(text, defaultCountry), context),
    );
}

/** Accepts a landline too. Blank text gives null. */
export function createOptionalPhoneField(defaultCountry: string) {
  return typedNumber.transform((text, context) =>
    text ? unwrapResult(parsePhoneNumber(text, defaultCountry), context) : null,
  );
}
