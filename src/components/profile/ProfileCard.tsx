import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import type { Profile } from "../../../domain/account/account";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { profile: Profile; onPress(): void };

export function ProfileCard({ profile, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [initial] = profile.name.toUpperCase();

  return (
    <Touchable aria-label={`Your details, ${profile.name}`} onPress={() => onPress()}>
      <LinearGradient
        colors={[colors.brand, colors.brandDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.avatar}>
          <AppText variant="heading" color="brand" maxFontSizeMultiplier={1}>
            {initial}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="section" color="onSolid" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="secondary" color="onSolid">
            {formatPhoneNumber(profile.mobile)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="onSolid" />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.card,
  },
  avatar: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onSolid,
  },
  text: { flex: 1 },
}));
