import { StyleSheet, View } from "react-native";

import { formatTripSubtitle, formatTripTitle } from "../../../domain/history/tripText";
import type { Trip } from "../../../domain/trip/trip";
import { HOUR_MS } from "../../../domain/units";
import { useNow } from "../../hooks/common/useNow";
import { AppText } from "../common/AppText";

type Props = { trip: Trip; variant: "title" | "heading" };

export function TripHeading({ trip, variant }: Props) {
  const now = useNow(HOUR_MS);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={variant} numberOfLines={2}>
        {formatTripTitle(trip)}
      </AppText>
      <AppText variant="secondary" color="textMuted" numberOfLines={2}>
        {formatTripSubtitle(trip, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
