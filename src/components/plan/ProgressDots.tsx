import { View } from "react-native";

import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props = { stepIndex: number; stepCount: number };

export function ProgressDots({ stepIndex, stepCount }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  current: { width: 24, backgroundColor: colors.primary },
}));
