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
  const window = useWindowDimensions();
  const track = useMemo(() => prepareTripTrack(reports), [reports]);

  return (
    <View style={styles.recap}>
      <TrackDrawing
        positions={track.line}
        width={window.width - 2 * spacing.screen}
        height={Math.round(window.height * 0.28)}
        lineWidth={4}
      />
      <TripStatistics trip={trip} track={track} />
      {track.durationMs > 0 ? (
        <Button variant="secondary" icon="play" label="Replay trip" onPress={onReplay} />
      ) : (
        <AppText color="textMuted">Too few positions were recorded to draw a track.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ recap: { gap: spacing.lg } });
