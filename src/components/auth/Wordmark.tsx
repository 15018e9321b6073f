import { View } from "react-native";

import Logo from "../../assets/logo.svg";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";

const LOGO_SIZE = 52;

export function Wordmark() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.wordmark}>
      <View aria-hidden style={styles.logo}>
        <Logo width={LOGO_SIZE} height={LOGO_SIZE} color={colors.primary} />
      </View>
      <AppText role="heading" variant="readout" numberOfLines={1} adjustsFontSizeToFit>
        Shoreward
      </AppText>
      <AppText color="textMuted" isCentred>
        Someone ashore knows when&nbsp;you’re&nbsp;due
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wordmark: { alignItems: "center", marginBottom: spacing.md },
  logo: {
    padding: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
