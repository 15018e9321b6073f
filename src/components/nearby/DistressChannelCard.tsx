import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

/** Part of the app and not of the dataset, so it needs neither a signal nor a position. */
export function DistressChannelCard() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label="Channel 16, distress and calling"
      accessibilityHint="Shows what to say in a Mayday"
      onPress={() => navigation.navigate("RadioCall")}
      style={styles.card}
    >
      <View style={styles.badge}>
        <AppText variant="section" color="onSolid" maxFontSizeMultiplier={1.3}>
          16
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">Channel 16</AppText>
        <AppText variant="secondary">Distress and calling, everywhere</AppText>
      </View>
      <Icon name="chevron-forward" size={20} color="danger" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
  badge: {
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.emergency,
  },
  text: { flex: 1 },
}));
