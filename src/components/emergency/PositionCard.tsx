import { StyleSheet, View } from "react-native";

import { PositionUnavailable } from "./PositionUnavailable";
import { isFixCurrent } from "../../../domain/emergency/radioScript";
import { formatAge } from "../../../domain/format/duration";
import { formatDegreesMinutes, formatSpokenPosition } from "../../../domain/geo/formatPosition";
import { type Fix, isApproximate } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import { useNow } from "../../hooks/common/useNow";
import type { LiveFix } from "../../hooks/emergency/useLiveFix";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Skeleton } from "../common/Skeleton";

function describeFix(fix: Fix, now: number): string {
  const label = isApproximate(fix) ? "Approximate position" : "Your position";
  return [
    isFixCurrent(fix, now) ? label : "Last known position",
    fix.accuracyM !== null && `±${Math.round(fix.accuracyM)} m`,
    formatAge(now - fix.recordedAt),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function PositionCard({ fix, isLocating }: LiveFix) {
  const now = useNow(SECOND_MS);

  if (!fix && !isLocating) return <PositionUnavailable />;
  if (!fix) {
    return (
      <Card style={styles.card}>
        <AppText variant="caption" color="textMuted">
          Finding your position…
        </AppText>
        <View style={styles.skeleton}>
          <Skeleton width="66%" height={34} />
          <Skeleton width="78%" height={34} />
        </View>
      </Card>
    );
  }

  const isReliable = isFixCurrent(fix, now) && !isApproximate(fix);
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color={isReliable ? "textMuted" : "warning"} isNumeric>
        {describeFix(fix, now)}
      </AppText>
      <AppText
        selectable
        aria-label={formatSpokenPosition(fix)}
        variant="readout"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.position}
      >
        {formatDegreesMinutes(fix).replace(" ", "\n")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
  // The largest size at which a longitude fits a phone that is 320 wide.
  position: { fontSize: 35, lineHeight: 42 },
});
