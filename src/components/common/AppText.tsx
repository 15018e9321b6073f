import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "../../theme/colors";
import { type TextVariant, typography } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
  /** Tabular figures, for numbers that change. */
  isNumeric?: boolean;
};

/** Like the OS's own text styles, large type scales less than body text. */
const MAX_SCALED_FONT_SIZE = 40;

export function AppText({
  variant = "body",
  color = "text",
  isCentred,
  isNumeric,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const maxScale = Math.min(2, Math.max(1.2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize));

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentred && styles.centred,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  numeric: { fontVariant: ["tabular-nums"] },
});
