import { type ComponentProps, type ReactNode, useId } from "react";
import { useController } from "react-hook-form";

type Props = ComponentProps<"input"> & {
  /** A field of the enclosing FormProvider's form. */
  name: string;
  label: string;
  hint?: ReactNode;
  /** Shown inside the box, after the text. */
  accessory?: ReactNode;
};

export function TextField({ name, label, hint, accessory, ...inputProps }: Props) {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const { error } = fieldState;

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <div className={error ? "field-box invalid" : "field-box"}>
        <input
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-message`}
          {...inputProps}
          {...field}
        />
        {accessory}
      </div>
      <p id={`${id}-message`} className="secondary muted">
        {error ? (
          <span role="alert" className="danger-text">
            {error.message}
          </span>
        ) : (
          hint
        )}
      </p>
    </div>
  );
}
