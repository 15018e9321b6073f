import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PositionUnavailable } from "./PositionUnavailable";
import { isFixCurrent } from "../../../domain/emergency/radioScript";
import { formatAge } from "../../../domain/format/duration";
import { formatDegreesMinutes, formatSpokenPosition } from "../../../domain/geo/formatPosition";
import { type Fix, isApproximate } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import { useNow } from "../../hooks/common/useNow";
import type { LiveFix } from "../../hooks/emergency/useLiveFix";
import { spacing } from "../../theme/metrics";
import { typography } from "../../theme/typography";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Skeleton } from "../common/Skeleton";

const LONGITUDE_WIDTH_EM = 8;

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
  // As large as fits the card whatever the text size setting, so that no digit wraps or is cut off.
  const contentWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.lg);
  const fontSize = Math.min(typography.readout.fontSize, contentWidth / LONGITUDE_WIDTH_EM);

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
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {formatDegreesMinutes(fix).replace(" ", "\n")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
});
