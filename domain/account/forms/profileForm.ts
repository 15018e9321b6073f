import * as z from "zod";

import { createMobileField, createOptionalPhoneField } from "./phoneFields";
import { skipperNameField } from "./textFields";
import { formatPhoneNumber } from "../../input/formatPhoneNumber";
import type { SaveProfileRequest } from "../requests";

/** The output is a SaveProfileRequest. */
export function createProfileFormSchema(defaultCountry: string) {
  return z.object({
    name: skipperNameField,
    mobile: createMobileField(defaultCountry),
    assistanceNumber: createOptionalPhoneField(defaultCountry),
  });
}

export function toProfileFormValues(profile: SaveProfileRequest | null) {
  return {
    name: profile?.name ?? "",
    mobile: formatPhoneNumber(profile?.mobile ?? ""),
    assistanceNumber: formatPhoneNumber(profile?.assistanceNumber ?? ""),
  };
}
