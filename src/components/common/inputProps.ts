import type { TextFieldProps } from "./TextField";

type InputProps = Partial<TextFieldProps>;

/** iOS pairs a saved password with the field whose content type is `username`. */
export const EMAIL_INPUT_PROPS = {
  label: "Email",
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies InputProps;

export const PASSWORD_INPUT_PROPS = {
  label: "Password",
  isPassword: true,
  autoComplete: "current-password",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies InputProps;

export const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
} satisfies InputProps;

export const OWN_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  label: "Full name",
  autoComplete: "name",
} satisfies InputProps;

export const OWN_MOBILE_INPUT_PROPS = {
  label: "Mobile number",
  hint: "Your contacts ring this first if you’re late.",
  inputMode: "tel",
  autoComplete: "tel",
} satisfies InputProps;

export function getNextKeyProps(onNext: () => void) {
  return {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => onNext(),
  } satisfies InputProps;
}

export function getDoneKeyProps(onDone: () => void) {
  return { returnKeyType: "done", onSubmitEditing: () => onDone() } satisfies InputProps;
}
