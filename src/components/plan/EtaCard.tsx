import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatClockTime, formatDay, formatTime } from "../../../domain/format/localTime";
import { isOutAndBack, type Route } from "../../../domain/trip/sailPlan";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

type Props = {
  route: Route | null;
  /** Null while it cannot be calculated. */
  etaAt: number | null;
  now: number;
  description: string;
  trailing?: ReactNode;
};

function getDueLabel(route: Route | null): string {
  const destinationName = route?.destination.name;
  if (route && isOutAndBack(route))
    return destinationName ? `Due back at ${destinationName}` : "Due back";
  return `Due at ${destinationName ?? "your destination"}`;
}

export function EtaCard({ route, etaAt, now, description, trailing }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted">
            {getDueLabel(route)}
          </AppText>
          <AppText
            aria-label={etaAt === null ? "No ETA yet" : `ETA ${formatTime(etaAt, now)}`}
            variant="readout"
          >
            {etaAt === null ? "--:--" : formatClockTime(etaAt)}
          </AppText>
          {etaAt !== null && !isSameDay(etaAt, now) && (
            <AppText variant="bodyStrong">{formatDay(etaAt)}</AppText>
          )}
        </View>
        {trailing}
      </View>
      <AppText variant="secondary" color="textMuted">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
