import { TextField } from "../common/TextField";

export function EmailField() {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      spellCheck={false}
      autoFocus
    />
  );
}
