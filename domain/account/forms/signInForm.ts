import * as z from "zod";

import { emailField } from "./textFields";

export const signInFormSchema = z.object({
  email: emailField,
  password: z.string().min(1, "Enter your password."),
});

export type Credentials = z.output<typeof signInFormSchema>;
