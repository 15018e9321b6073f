import { hex as calculateContrast } from "wcag-contrast";

import { darkColors, lightColors } from "./colors";

const TONES = ["primary", "success", "warning", "danger"];
const TINTS = TONES.map((tone) => `${tone}Tint`);

const listColorPairs = (texts, backgrounds) =>
  texts.flatMap((text) => backgrounds.map((background) => [text, background]));

const TEXT_AND_BACKGROUND_PAIRS = [
  ...listColorPairs(["text", "textMuted", ...TONES], ["background", "surface"]),
  ...listColorPairs(["text", "textMuted"], TINTS),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...listColorPairs(["onSolid"], ["emergency", "brand", "brandDeep"]),
  ["onPrimary", "primary"],
  ["background", "text"],
  ["textMuted", "mapLand"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_name, colors) => {
  it.each(TEXT_AND_BACKGROUND_PAIRS)(
    "gives %s on %s a contrast of at least 4.5:1",
    (text, background) => {
      expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
