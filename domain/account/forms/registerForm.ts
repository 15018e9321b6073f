import * as z from "zod";

import { createMobileField } from "./phoneFields";
import { emailField, skipperNameField } from "./textFields";

export const MIN_PASSWORD_LENGTH = 8;

export function createRegisterFormSchema(defaultCountry: string) {
  return z.object({
    name: skipperNameField,
    mobile: createMobileField(defaultCountry),
    email: emailField,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`),
  });
}

export type Registration = z.output<ReturnType<typeof createRegisterFormSchema>>;
