import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import type { Tone } from "../../theme/colors";
import { radii } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

type Props = { name: IconName; tone?: Tone; size?: number };

export function IconCircle({ name, tone = "primary", size = 44 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
