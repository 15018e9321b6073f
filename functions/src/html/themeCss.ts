import { type Colors, darkColors, lightColors } from "../../../src/theme/colors";

function declareVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(";")}}`;
}

/** Declares each colour token as a CSS variable of the same name, such as `--textMuted`. */
export const THEME_CSS = `${declareVariables(lightColors)}@media(prefers-color-scheme:dark){${declareVariables(darkColors)}}`;
