import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { EditorDialog } from "./EditorDialog";
import { deleteContact } from "../../../api/contacts/deleteContact";
import { saveContact } from "../../../api/contacts/saveContact";
import type { Account, Contact } from "../../../domain/account/account";
import {
  createContactFormSchema,
  toContactFormValues,
} from "../../../domain/account/forms/contactForm";
import { formatDuration } from "../../../domain/format/duration";
import { GRACE_PERIOD_MS } from "../../../domain/trip/eta";
import { TextField } from "../common/TextField";

type Props = { account: Account; contact?: Contact; country: string; onClose(): void };

export function ContactDialog({ account, contact, country, onClose }: Props) {
  const [newId] = useState(() => crypto.randomUUID());
  const form = useForm({
    resolver: zodResolver(createContactFormSchema(country, account)),
    defaultValues: toContactFormValues(contact, newId),
  });

  return (
    <EditorDialog
      title={contact ? "Edit contact" : "New contact"}
      form={form}
      endpoint={saveContact}
      onClose={onClose}
      deletion={contact && { label: "Delete contact", record: contact, endpoint: deleteContact }}
    >
      <TextField name="name" label="Name" autoComplete="off" autoCapitalize="words" />
      <TextField
        name="mobile"
        label="Mobile number"
        hint={`They get a text if you’re ${formatDuration(GRACE_PERIOD_MS)} past your ETA. Tell them beforehand, so they don’t take it for spam.`}
        type="tel"
        autoComplete="off"
      />
    </EditorDialog>
  );
}
