import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { eyeOffOutline, eyeOutline } from "ionicons/icons";
import { useState } from "react";
import { useForm } from "react-hook-form";
import type * as z from "zod";

import { EmailField } from "./EmailField";
import { signInFormSchema } from "../../../domain/account/forms/signInForm";
import { useServices } from "../../ServicesContext";
import { Button } from "../common/Button";
import { ErrorNotice } from "../common/ErrorNotice";
import { Form } from "../common/Form";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";

type Props = { defaultEmail: string; onForgotPassword(typedEmail: string): void };

export function SignInForm({ defaultEmail, onForgotPassword }: Props) {
  const { auth } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: defaultEmail, password: "" },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.output<typeof signInFormSchema>) =>
      auth.signIn(email, password),
  });

  return (
    <Form form={form} onSubmit={signIn.mutate}>
      <EmailField />
      <TextField
        name="password"
        label="Password"
        type={isRevealed ? "text" : "password"}
        autoComplete="current-password"
        autoCapitalize="none"
        spellCheck={false}
        accessory={
          <IconButton
            icon={isRevealed ? eyeOffOutline : eyeOutline}
            label={isRevealed ? "Hide password" : "Show password"}
            onClick={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <ErrorNotice title="Couldn’t sign in" error={signIn.error} />
      <Button label="Sign in" isLoading={signIn.isPending} />
      <Button
        variant="tinted"
        label="Forgot password?"
        onClick={() => onForgotPassword(form.getValues("email"))}
      />
      <p className="secondary muted centred">New here? Create your account in the app.</p>
    </Form>
  );
}
