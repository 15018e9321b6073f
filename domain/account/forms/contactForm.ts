import * as z from "zod";

import { createMobileField } from "./phoneFields";
import { createRequiredTextField } from "./textFields";
import { formatPhoneNumber } from "../../input/formatPhoneNumber";
import { LIMITS } from "../../limits";
import { idSchema } from "../../primitives";
import type { Account, Contact } from "../account";
import { findDuplicateContact } from "../accountRules";

/** The output is a SaveContactRequest. */
export function createContactFormSchema(defaultCountry: string, { profile, contacts }: Account) {
  function getMobileConflict(contact: Contact): string | undefined {
    if (contact.mobile === profile?.mobile) {
      return "That’s your own number. Choose someone who stays ashore.";
    }
    const duplicate = findDuplicateContact(contacts, contact);
    return duplicate && `${duplicate.name} already has that number.`;
  }

  return z
    .object({
      id: idSchema,
      name: createRequiredTextField(LIMITS.nameLength, "Enter their name."),
      mobile: createMobileField(defaultCountry),
    })
    .superRefine((contact, context) => {
      const message = getMobileConflict(contact);
      if (message) context.addIssue({ code: "custom", path: ["mobile"], message });
    });
}

/** `newId` identifies a new contact, so that a repeated save cannot add it twice. */
export function toContactFormValues(contact: Contact | undefined, newId: string) {
  return {
    id: contact?.id ?? newId,
    name: contact?.name ?? "",
    mobile: formatPhoneNumber(contact?.mobile ?? ""),
  };
}
