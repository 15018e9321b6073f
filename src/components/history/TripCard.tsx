import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { TrackDrawing } from "./TrackDrawing";
import { describeUnsentTrip, UnsentBadge } from "./UnsentBadge";
import { formatDuration } from "../../../domain/format/duration";
import { formatDay } from "../../../domain/format/localTime";
import { formatMeasurement } from "../../../domain/format/words";
import type { PastTrip } from "../../../domain/history/pastTrip";
import { decodeOutline } from "../../../domain/history/trackSummary";
import {
  formatTripTitle,
  formatTripVessel,
  getTripDurationMs,
} from "../../../domain/history/tripText";
import { useUnsentTrip } from "../../hooks/history/useUnsentTrip";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { pastTrip: PastTrip };

export const THUMBNAIL_SIZE = 76;

export const TripCard = memo(function TripCard({ pastTrip: { trip, summary } }: Props) {
  const navigation = useNavigation();
  const unsentTrip = useUnsentTrip(trip.id);
  const badge = unsentTrip && describeUnsentTrip(unsentTrip);
  const title = formatTripTitle(trip);
  const subtitle = `${formatDay(trip.startedAt)} · ${formatTripVessel(trip)}`;
  const outline = decodeOutline(summary.outline);
  const distance = outline.length > 1 ? `${formatMeasurement(summary.distanceNm)} nm` : "No track";
  const figures = `${distance} · ${formatDuration(getTripDurationMs(trip))}`;

  return (
    <Touchable
      aria-label={[title, subtitle, figures, badge?.label].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
    >
      <Card style={styles.card}>
        <TrackDrawing
          positions={outline}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          lineWidth={2.5}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
          <AppText variant="secondaryStrong" color="primary" style={styles.figures}>
            {figures}
          </AppText>
          {badge && <UnsentBadge {...badge} />}
        </View>
        <Icon name="chevron-forward" size={20} color="textMuted" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    padding: spacing.md,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1, marginLeft: spacing.md },
  figures: { marginTop: spacing.xs },
});
