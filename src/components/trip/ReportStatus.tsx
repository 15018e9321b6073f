import { StyleSheet, View } from "react-native";

import { formatAge } from "../../../domain/format/duration";
import { formatCount } from "../../../domain/format/words";
import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import { type Fix, isApproximate } from "../../../domain/track/fix";
import { useNow } from "../../hooks/common/useNow";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useServices } from "../../store/ServicesContext";
import { sizes, spacing } from "../../theme/metrics";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { trackedTrip: TrackedTrip };

function describePosition(fix: Fix | null): string {
  if (!fix) return "No position yet";
  return `${isApproximate(fix) ? "About " : ""}${formatDegreesMinutes(fix)}`;
}

/** The position as text, when the server last had one, and the reports that wait to be sent. */
export function ReportStatus({ trackedTrip }: Props) {
  const { trip, lastReportAt, pendingReportCount } = trackedTrip;
  const { tracker } = useServices();
  const now = useNow();
  const isSyncing = useTrackerState((state) => state.isSyncing);
  const isBackingOff = useTrackerState((state) => state.nextAttemptAt !== null);
  const isReporting = !isBackingOff && lastReportAt !== null;
  const hasPendingReports = pendingReportCount > 0;

  return (
    <View>
      <View style={styles.line}>
        <Icon name="locate-outline" size={16} color="textMuted" />
        <AppText selectable variant="secondaryStrong" isNumeric style={styles.text}>
          {describePosition(trip.latestFix)}
        </AppText>
        {hasPendingReports && (
          <Touchable aria-busy={isSyncing} onPress={() => tracker.syncNow()} style={styles.send}>
            <AppText variant="secondaryStrong" color="primary">
              {isSyncing ? "Sending…" : "Send now"}
            </AppText>
          </Touchable>
        )}
      </View>
      <View accessible style={[styles.line, styles.passive]}>
        <Icon
          name={isReporting ? "cloud-done-outline" : "cloud-offline-outline"}
          size={16}
          color="textMuted"
        />
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {lastReportAt === null
            ? "No report sent yet"
            : `Last report ${formatAge(now - lastReportAt)}`}
          {hasPendingReports && " · "}
          {hasPendingReports && (
            <AppText variant="secondary">
              {formatCount(pendingReportCount, "report")} pending
            </AppText>
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  // The touch target overlaps the next line, so the sheet keeps its height as reports come and go.
  send: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.lg,
    justifyContent: "center",
  },
  passive: { pointerEvents: "none" },
});
