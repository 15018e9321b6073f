import * as z from "zod";

import { emailField } from "./textFields";

export const resetPasswordFormSchema = z.object({ email: emailField });
