import * as z from "zod";

import { createRequiredTextField } from "./textFields";
import { LIMITS } from "../../limits";

export const checklistItemFormSchema = z.object({
  text: createRequiredTextField(LIMITS.checklistItemLength, "Enter something to check."),
});
