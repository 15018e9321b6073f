import * as z from "zod";

import { LIMITS } from "../limits";
import { checklistItemSchema, contactSchema, profileSchema } from "./account";
import { vesselSchema } from "./vessel";

export const saveProfileRequestSchema = profileSchema
  .pick({ name: true, mobile: true, assistanceNumber: true })
  .strict();
export type SaveProfileRequest = z.infer<typeof saveProfileRequestSchema>;

export const saveVesselRequestSchema = vesselSchema.omit({ updatedAt: true }).strict();
export type SaveVesselRequest = z.infer<typeof saveVesselRequestSchema>;

export const saveContactRequestSchema = contactSchema.strict();
export type SaveContactRequest = z.infer<typeof saveContactRequestSchema>;

export const saveChecklistRequestSchema = z.strictObject({
  items: z.array(checklistItemSchema.strict()).max(LIMITS.checklistItems),
});
export type SaveChecklistRequest = z.infer<typeof saveChecklistRequestSchema>;
