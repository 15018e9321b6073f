import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useTheme } from "../../theme/useTheme";

type Props = { color: "background" | "surface"; height: number };

/** Fades the content that scrolls under its parent, a footer whose background is `color`. */
export function FooterGradient({ color, height }: Props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors[color]}00`, colors[color]]}
      style={[styles.gradient, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
