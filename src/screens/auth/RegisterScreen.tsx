import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import {
  createRegisterFormSchema,
  MIN_PASSWORD_LENGTH,
} from "../../../domain/account/forms/registerForm";
import { AppText } from "../../components/common/AppText";
import { FormTextField } from "../../components/common/FormTextField";
import {
  EMAIL_INPUT_PROPS,
  getDoneKeyProps,
  getNextKeyProps,
  OWN_MOBILE_INPUT_PROPS,
  OWN_NAME_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from "../../components/common/inputProps";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { useRegistration } from "../../hooks/auth/useRegistration";
import { useDiscardGuard } from "../../hooks/common/useDiscardGuard";
import { useServices } from "../../store/ServicesContext";

export function RegisterScreen() {
  const { platform } = useServices();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createRegisterFormSchema(platform.getCountry())),
    defaultValues: { name: "", mobile: "", email: "", password: "" },
  });
  const registration = useRegistration();
  const handleRegister = handleSubmit((values) => registration.mutate(values));
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      header={<ScreenHeader title="Create an account" />}
      footer={
        <SubmitButton
          label="Create account"
          errorTitle="Couldn’t create your account"
          mutation={registration}
          onPress={handleRegister}
        />
      }
    >
      <AppText color="textMuted">
        After this, finish registering with a vessel and a contact, on the Shoreward website or
        here.
      </AppText>
      <FormTextField
        control={control}
        name="name"
        {...OWN_NAME_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("mobile"))}
      />
      <FormTextField
        control={control}
        name="mobile"
        {...OWN_MOBILE_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("email"))}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("password"))}
      />
      <FormTextField
        control={control}
        name="password"
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        {...getDoneKeyProps(handleRegister)}
      />
    </Screen>
  );
}
