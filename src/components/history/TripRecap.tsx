import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TrackDrawing } from "./TrackDrawing";
import { TripStatistics } from "./TripStatistics";
import type { TripDetail } from "../../../domain/history/pastTrip";
import { prepareTripTrack } from "../../../domain/history/tripTrack";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";

type Props = { detail: TripDetail; onReplay(): void };

export function TripRecap({ detail: { trip, reports }, onReplay }: Props) {
  const { width, height } = useWindowDimensions();
  const track = useMemo(() => prepareTripTrack(reports), [reports]);

  return (
    <View style={styles.recap}>
      <TripStatistics trip={trip} track={track} />
      <TrackDrawing
        positions={track.line}
        width={width - 2 * spacing.screen}
        height={Math.round(height / 3)}
        lineWidth={4}
      />
      {track.durationMs > 0 ? (
        <Button variant="secondary" icon="play" label="Replay trip" onPress={onReplay} />
      ) : (
        <AppText color="textMuted">Too few positions were recorded to draw a track.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ recap: { gap: spacing.lg } });
