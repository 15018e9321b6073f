import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { DeleteButton, type Deletion } from "./DeleteButton";
import { type AccountEndpoint, useAccountMutation } from "../../hooks/useAccount";
import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { ErrorNotice } from "../common/ErrorNotice";
import { Form } from "../common/Form";

type Props<Values extends FieldValues, Request> = {
  title: string;
  form: UseFormReturn<Values, unknown, Request>;
  endpoint: AccountEndpoint<Request>;
  onClose(): void;
  deletion?: Deletion;
  children: ReactNode;
};

/** Saves `form` through `endpoint`. Typed text survives a failure, and is discarded only if confirmed. */
export function EditorDialog<Values extends FieldValues, Request>({
  title,
  form,
  endpoint,
  onClose,
  deletion,
  children,
}: Props<Values, Request>) {
  const { isDirty } = useFormState({ control: form.control });
  const save = useAccountMutation(endpoint);

  return (
    <Dialog
      title={title}
      closeConfirmation={isDirty ? "Close without saving your changes?" : undefined}
      onClose={onClose}
    >
      <Form form={form} onSubmit={(request) => save.mutate(request, { onSuccess: onClose })}>
        {children}
        <ErrorNotice title="Couldn’t save" error={save.error} />
        <Button label="Save" isLoading={save.isPending} />
        {deletion && <DeleteButton {...deletion} onDeleted={onClose} />}
      </Form>
    </Dialog>
  );
}
