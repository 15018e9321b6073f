import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/colors";
import { radii, sizes } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `raised` floats over a map or the background; `plain` sits inside a row or an input. */
  variant?: "raised" | "tinted" | "plain";
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "raised",
  color = "text",
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  tinted: { backgroundColor: colors.primaryTint },
  plain: {},
}));
