import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { createAssistanceNumberFormSchema } from "../../../domain/account/forms/assistanceNumberForm";
import { useAccountCountry } from "../../hooks/account/useAccountCountry";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { getDoneKeyProps } from "../common/inputProps";

type Props = { onSubmit(phoneNumber: string): void };

export function AssistanceNumberForm({ onSubmit }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAssistanceNumberFormSchema(useAccountCountry())),
    defaultValues: { assistanceNumber: "" },
  });
  const handleSave = handleSubmit(({ assistanceNumber }) => onSubmit(assistanceNumber));

  return (
    <>
      <FormTextField
        control={control}
        name="assistanceNumber"
        label="Phone number"
        hint="A landline is fine."
        inputMode="tel"
        autoComplete="off"
        {...getDoneKeyProps(handleSave)}
      />
      <Button label="Use this number" onPress={handleSave} />
    </>
  );
}
