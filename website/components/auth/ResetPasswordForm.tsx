import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";

import { EmailField } from "./EmailField";
import { resetPasswordFormSchema } from "../../../domain/account/forms/resetPasswordForm";
import { useServices } from "../../ServicesContext";
import { Button } from "../common/Button";
import { ErrorNotice } from "../common/ErrorNotice";
import { Form } from "../common/Form";
import { Notice } from "../common/Notice";

type Props = { defaultEmail: string; onBack(typedEmail: string): void };

export function ResetPasswordForm({ defaultEmail, onBack }: Props) {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const sendReset = useMutation({ mutationFn: (email: string) => auth.sendPasswordReset(email) });

  return (
    <Form form={form} onSubmit={({ email }) => sendReset.mutate(email)}>
      <div>
        <h2>Reset your password</h2>
        <p className="secondary muted">We’ll email you a link to choose a new one.</p>
      </div>
      <EmailField />
      <ErrorNotice title="Couldn’t send the link" error={sendReset.error} />
      {sendReset.isSuccess && (
        <Notice tone="success" title="Check your email">
          If {sendReset.variables} has an account, a link is on its way. Look in your spam folder
          too.
        </Notice>
      )}
      <Button label="Send reset link" isLoading={sendReset.isPending} />
      <Button
        variant="tinted"
        label="Back to sign in"
        onClick={() => onBack(form.getValues("email"))}
      />
    </Form>
  );
}
