import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { resetPasswordFormSchema } from "../../../domain/account/forms/resetPasswordForm";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { FormTextField } from "../../components/common/FormTextField";
import { EMAIL_INPUT_PROPS, getDoneKeyProps } from "../../components/common/inputProps";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import type { ScreenProps } from "../../navigation/types";
import { useServices } from "../../store/ServicesContext";

export function ResetPasswordScreen({ navigation, route }: ScreenProps<"ResetPassword">) {
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: route.params,
  });
  const request = useMutation({
    mutationFn: (email: string) => auth.sendPasswordReset(email),
    onMutate: () => Keyboard.dismiss(),
  });
  const handleSend = handleSubmit(({ email }) => request.mutate(email));
  const header = <ScreenHeader title="Reset password" />;

  if (request.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="message"
          title="Check your email"
          message={`If ${request.variables} has an account, a reset link is on its way. Look in your junk folder too.`}
          action={{ label: "Nothing arrived? Try again", onPress: request.reset }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label="Send reset link"
          errorTitle="Couldn’t send the link"
          mutation={request}
          onPress={handleSend}
        />
      }
    >
      <AppText color="textMuted">
        Enter the email you registered with and we’ll send you a link to choose a new password.
      </AppText>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...getDoneKeyProps(handleSend)}
      />
    </Screen>
  );
}
