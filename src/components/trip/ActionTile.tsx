import type { ReactNode } from "react";
import type { PressableProps } from "react-native";

import { radii } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

type Props = Pick<PressableProps, "role" | "aria-label" | "aria-checked"> & {
  label: string;
  icon: ReactNode;
  onPress(): void;
};

export function ActionTile({ label, icon, onPress, ...pressableProps }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, pressableProps["aria-checked"] === true && styles.checked]}
      {...pressableProps}
    >
      {icon}
      <AppText variant="caption" isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: "21.5%",
    minHeight: 62,
    padding: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
