import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = "text" }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
