import * as z from "zod";

import { normaliseText } from "../../input/normaliseText";
import { LIMITS } from "../../limits";

export function createTextField(maxLength: number) {
  return z
    .string()
    .overwrite(normaliseText)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextField(maxLength: number, emptyMessage: string) {
  return createTextField(maxLength).regex(/[^\s\p{Cf}]/u, emptyMessage);
}

export const skipperNameField = createRequiredTextField(LIMITS.nameLength, "Enter your name.");

export const emailField = z
  .string()
  .overwrite(normaliseText)
  .toLowerCase()
  .min(1, "Enter your email address.")
  .pipe(z.email("Check your email address. It should look like name@example.com."));
