import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCloseScreen } from "./useCloseScreen";
import { useRecordDeletion } from "./useRecordDeletion";
import { deleteContact } from "../../../api/contacts/deleteContact";
import { saveContact } from "../../../api/contacts/saveContact";
import type { Contact } from "../../../domain/account/account";
import { isOnlyContact } from "../../../domain/account/accountRules";
import {
  createContactFormSchema,
  toContactFormValues,
} from "../../../domain/account/forms/contactForm";
import { useServices } from "../../store/ServicesContext";
import { useAccount } from "../account/useAccount";
import { useAccountCountry } from "../account/useAccountCountry";
import { useAccountMutation } from "../account/useAccountMutation";
import { useDiscardGuard } from "../common/useDiscardGuard";

export function useContactEditor(contactId: string | undefined) {
  const { platform } = useServices();
  const account = useAccount();
  // A snapshot, so that the saved number can be compared with the previous one.
  const [contact] = useState(() => account.contacts.find(({ id }) => id === contactId));
  const [defaultValues] = useState(() => toContactFormValues(contact, platform.createId()));
  const form = useForm({
    resolver: zodResolver(createContactFormSchema(useAccountCountry(), account)),
    defaultValues,
  });
  const save = useAccountMutation(saveContact);
  const deletion = useRecordDeletion(deleteContact);

  const contactToIntroduce =
    save.isSuccess && save.variables.mobile !== contact?.mobile ? save.variables : null;
  const isFinished = save.isSuccess || deletion.isSuccess;
  useDiscardGuard(form.formState.isDirty && !isFinished);
  useCloseScreen(isFinished && !contactToIntroduce);

  function requestDeletion(record: Contact) {
    const isLastContact = isOnlyContact(account.contacts, record.id);
    return deletion.requestDeletion({
      record,
      consequence: isLastContact
        ? "This is your only emergency contact. You’ll need to add another before you can start a trip."
        : "They will no longer get a text if you’re late.",
      isBlockedBy: () => isLastContact,
      blockedCode: "lastContactInUse",
    });
  }

  return {
    contact,
    contactToIntroduce,
    form,
    save,
    isDeleting: deletion.isPending,
    requestDeletion,
  };
}
