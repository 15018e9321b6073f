import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { saveProfile } from "../../../api/account/saveProfile";
import {
  createProfileFormSchema,
  toProfileFormValues,
} from "../../../domain/account/forms/profileForm";
import type { SaveProfileRequest } from "../../../domain/account/requests";
import { FormTextField } from "../../components/common/FormTextField";
import {
  getDoneKeyProps,
  getNextKeyProps,
  OWN_MOBILE_INPUT_PROPS,
  OWN_NAME_INPUT_PROPS,
} from "../../components/common/inputProps";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { getPendingAssistanceNumber } from "../../hooks/account/pendingAccountValues";
import { useAccount } from "../../hooks/account/useAccount";
import { useAccountCountry } from "../../hooks/account/useAccountCountry";
import { useAccountMutation } from "../../hooks/account/useAccountMutation";
import { useDiscardGuard } from "../../hooks/common/useDiscardGuard";
import { useCloseScreen } from "../../hooks/profile/useCloseScreen";
import { useServices } from "../../store/ServicesContext";

export function ProfileDetailsScreen() {
  const { storage } = useServices();
  const { profile } = useAccount();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createProfileFormSchema(useAccountCountry())),
    defaultValues: toProfileFormValues(profile),
  });
  const save = useAccountMutation(async (api, request: SaveProfileRequest) => {
    const account = await saveProfile(api, request);
    // The next sync would otherwise replace this number with an older one that was entered offline.
    if (profile) await getPendingAssistanceNumber(storage, profile.id).clear();
    return account;
  });
  const handleSave = handleSubmit((request) => save.mutate(request));
  useDiscardGuard(formState.isDirty && !save.isSuccess);
  useCloseScreen(save.isSuccess);

  return (
    <Screen
      header={<ScreenHeader title="Your details" />}
      footer={
        <SubmitButton
          label="Save details"
          errorTitle="Not saved"
          mutation={save}
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        hint="Use the name your contacts know you by."
        {...OWN_NAME_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("mobile"))}
      />
      <FormTextField
        control={control}
        name="mobile"
        {...OWN_MOBILE_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("assistanceNumber"))}
      />
      <FormTextField
        control={control}
        name="assistanceNumber"
        label="Assistance number (optional)"
        hint="Who you’d ring for a tow or a breakdown: your towing service, marina or club. A landline is fine."
        inputMode="tel"
        autoComplete="off"
        {...getDoneKeyProps(handleSave)}
      />
    </Screen>
  );
}
