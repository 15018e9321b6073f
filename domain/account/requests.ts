import * as z from "zod";

import { parseMobileNumber } from "../input/parseMobileNumber";
import { LIMITS } from "../limits";
import { idSchema } from "../primitives";
import { checklistItemSchema, contactSchema, profileSchema } from "./account";
import { vesselSchema } from "./vessel";

export const saveProfileRequestSchema = profileSchema
  .pick({ name: true, mobile: true, assistanceNumber: true })
  .strict();
export type SaveProfileRequest = z.infer<typeof saveProfileRequestSchema>;

export const saveVesselRequestSchema = vesselSchema.omit({ updatedAt: true }).strict();
export type SaveVesselRequest = z.infer<typeof saveVesselRequestSchema>;

export const saveContactRequestSchema = contactSchema
  .strict()
  .refine(({ mobile }) => parseMobileNumber(mobile, "") === mobile, {
    path: ["mobile"],
    error: "Expected a mobile number in E.164",
  });
export type SaveContactRequest = z.infer<typeof saveContactRequestSchema>;

export const reorderContactsRequestSchema = z.strictObject({
  ids: z.array(idSchema).max(LIMITS.contacts),
});

export const saveChecklistRequestSchema = z.strictObject({
  items: z
    .array(checklistItemSchema.strict())
    .max(LIMITS.checklistItems)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      "Two items have the same id",
    ),
});
export type SaveChecklistRequest = z.infer<typeof saveChecklistRequestSchema>;
