import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import {
  getDoneKeyProps,
  getNextKeyProps,
  NAME_INPUT_PROPS,
} from "../../components/common/inputProps";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { ContactIntroduction } from "../../components/profile/ContactIntroduction";
import { useContactEditor } from "../../hooks/profile/useContactEditor";
import type { ScreenProps } from "../../navigation/types";

export function ContactEditScreen({ route }: ScreenProps<"ContactEdit">) {
  const { contact, contactToIntroduce, form, save, isDeleting, requestDeletion } = useContactEditor(
    route.params.contactId,
  );
  const handleSave = form.handleSubmit((request) => save.mutate(request));

  if (contactToIntroduce) return <ContactIntroduction contact={contactToIntroduce} />;

  return (
    <Screen
      header={<ScreenHeader title={contact ? "Edit contact" : "New contact"} />}
      footer={
        <SubmitButton
          label="Save contact"
          errorTitle="Not saved"
          mutation={save}
          onPress={handleSave}
        />
      }
    >
      {/* Autofill is off because it would offer the skipper's own name and number. */}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="off"
        {...NAME_INPUT_PROPS}
        {...getNextKeyProps(() => form.setFocus("mobile"))}
      />
      <FormTextField
        control={form.control}
        name="mobile"
        label="Mobile number"
        hint="The overdue text goes to this number. Start with + and the country code if it’s abroad."
        inputMode="tel"
        autoComplete="off"
        {...getDoneKeyProps(handleSave)}
      />
      {contact && (
        <Button
          variant="destructive"
          icon="trash"
          label="Delete contact"
          isLoading={isDeleting}
          onPress={() => requestDeletion(contact)}
        />
      )}
    </Screen>
  );
}
