import type { ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(output: Output): void;
  children: ReactNode;
};

export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  children,
}: Props<Values, Output>) {
  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={form.handleSubmit((output) => onSubmit(output))}>
        {children}
      </form>
    </FormProvider>
  );
}
