import { StyleSheet, View } from "react-native";

import type { Tone } from "../../theme/colors";
import { radii, spacing } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";

type Props = { label: string; icon: IconName; tone: Tone };

export function describeUnsentTrip({ isEndAcknowledged }: TrackedTrip): Props {
  return isEndAcknowledged
    ? { label: "Track not all sent", icon: "cloud-upload", tone: "primary" }
    : { label: "End not sent yet", icon: "alert-circle", tone: "warning" };
}

export function UnsentBadge({ label, icon, tone }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
