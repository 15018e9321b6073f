import { View } from "react-native";

import { type DraftRoute, getNextPointRole, getPointLabel } from "../../../domain/plan/draftRoute";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";

type Props = { route: DraftRoute };

function getHintText(route: DraftRoute): string {
  const role = getNextPointRole(route);
  if (!role) return "Hold a point to move it";
  if (role === "waypoint") return "Tap to add a waypoint\nHold a point to move it";
  return `Tap to set your ${getPointLabel(route, role).toLowerCase()}`;
}

/** Says what the next touch on the map does. */
export function RouteHint({ route }: Props) {
  const styles = useStyles();
  const text = getHintText(route);
  useAnnouncement(text);

  return (
    <View style={styles.hint}>
      <AppText variant="caption" color="background" isCentred maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
}));
