import * as z from "zod";

import { createOptionalPhoneField } from "./phoneFields";

export function createAssistanceNumberFormSchema(defaultCountry: string) {
  return z.object({
    assistanceNumber: createOptionalPhoneField(defaultCountry).pipe(
      z.string("Enter a phone number."),
    ),
  });
}
