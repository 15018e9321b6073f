import { useController } from "react-hook-form";

type Props = {
  /** A field of the enclosing FormProvider's form. */
  name: string;
  label: string;
  labelsByValue: Record<string, string>;
};

export function ChipField({ name, label, labelsByValue }: Props) {
  const { field, fieldState } = useController({ name });

  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="chips">
        {Object.entries(labelsByValue).map(([value, optionLabel]) => (
          <label key={value} className="chip">
            <input type="radio" {...field} value={value} checked={field.value === value} />
            <span>{optionLabel}</span>
          </label>
        ))}
      </div>
      {fieldState.error && (
        <p role="alert" className="secondary danger-text">
          {fieldState.error.message}
        </p>
      )}
    </fieldset>
  );
}
