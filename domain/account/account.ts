import * as z from "zod";

import { LIMITS } from "../limits";
import { idSchema, instantSchema, nameSchema, phoneNumberSchema } from "../primitives";
import { vesselSchema } from "./vessel";

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: nameSchema,
  mobile: phoneNumberSchema,
  assistanceNumber: phoneNumberSchema.nullable(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  registrationComplete: z.boolean(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const contactSchema = z.object({
  id: idSchema,
  name: nameSchema,
  mobile: phoneNumberSchema,
});
export type Contact = z.infer<typeof contactSchema>;

export const checklistItemSchema = z.object({
  id: idSchema,
  text: z.string().trim().min(1).max(LIMITS.checklistItemLength),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** Everything that a skipper needs to start a trip offline. An array's index is its item's order. */
export const accountSchema = z.object({
  /** Null between the creation of the login and the first `saveProfile`. */
  profile: profileSchema.nullable(),
  vessels: z.array(vesselSchema),
  contacts: z.array(contactSchema),
  checklist: z.array(checklistItemSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const EMPTY_ACCOUNT: Account = { profile: null, vessels: [], contacts: [], checklist: [] };
