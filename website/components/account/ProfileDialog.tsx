import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { EditorDialog } from "./EditorDialog";
import { saveProfile } from "../../../api/account/saveProfile";
import type { Profile } from "../../../domain/account/account";
import {
  createProfileFormSchema,
  toProfileFormValues,
} from "../../../domain/account/forms/profileForm";
import { TextField } from "../common/TextField";

type Props = { profile: Profile | null; country: string; onClose(): void };

export function ProfileDialog({ profile, country, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(country)),
    defaultValues: toProfileFormValues(profile),
  });

  return (
    <EditorDialog title="Your details" form={form} endpoint={saveProfile} onClose={onClose}>
      <TextField name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <TextField
        name="mobile"
        label="Mobile number"
        hint="Your contacts are told to ring this first."
        type="tel"
        autoComplete="tel"
      />
      <TextField
        name="assistanceNumber"
        label="Assistance number (optional)"
        hint="Who you’d ring for a tow or a breakdown."
        type="tel"
        autoComplete="off"
      />
    </EditorDialog>
  );
}
