import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { ForgotPasswordLink } from "./ForgotPasswordLink";
import { type Credentials, signInFormSchema } from "../../../domain/account/forms/signInForm";
import { useServices } from "../../store/ServicesContext";
import { FormTextField } from "../common/FormTextField";
import {
  EMAIL_INPUT_PROPS,
  getDoneKeyProps,
  getNextKeyProps,
  PASSWORD_INPUT_PROPS,
} from "../common/inputProps";
import { SubmitButton } from "../common/SubmitButton";

type Props = {
  initialEmail: string;
  /** Hides the email field, so that only the account of `initialEmail` can sign in. */
  isEmailFixed?: boolean;
  onSignedIn?(): void;
};

export function SignInForm({ initialEmail, isEmailFixed, onSignedIn }: Props) {
  const navigation = useNavigation();
  const { auth } = useServices();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: initialEmail, password: "" },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: Credentials) => auth.signIn(email, password),
    onMutate: () => Keyboard.dismiss(),
  });
  const handleSignIn = handleSubmit((credentials) =>
    signIn.mutate(credentials, { onSuccess: () => onSignedIn?.() }),
  );
  const handleForgotPassword = () =>
    navigation.navigate("ResetPassword", { email: getValues("email") });

  return (
    <>
      {!isEmailFixed && (
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          {...getNextKeyProps(() => setFocus("password"))}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        labelAction={<ForgotPasswordLink onPress={handleForgotPassword} />}
        {...PASSWORD_INPUT_PROPS}
        {...getDoneKeyProps(handleSignIn)}
      />
      <SubmitButton
        label="Sign in"
        errorTitle="Couldn’t sign in"
        mutation={signIn}
        onPress={handleSignIn}
      />
    </>
  );
}
