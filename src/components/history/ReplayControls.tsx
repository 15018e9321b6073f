import Slider from "@react-native-community/slider";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { SpeedProfile } from "./SpeedProfile";
import { formatMeasurement } from "../../../domain/format/words";
import { getReplayFrame } from "../../../domain/history/replayFrame";
import { formatReplayTime } from "../../../domain/history/tripText";
import type { TripTrack } from "../../../domain/history/tripTrack";
import { PLAYBACK_RATES, usePlayback } from "../../hooks/history/usePlayback";
import { useSampledValue } from "../../hooks/history/useSampledValue";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { SegmentedControl } from "../common/SegmentedControl";
import { Touchable } from "../common/Touchable";

type Props = { track: TripTrack; progress: SharedValue<number> };

const READOUT_PERIOD_MS = 150;
const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

export function ReplayControls({ track, progress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, rate, setRate, togglePlayback, seekTo } = usePlayback(
    progress,
    track.durationMs,
  );
  const sampledProgress = useSampledValue(progress, READOUT_PERIOD_MS);
  const frame = getReplayFrame(track.fixes, sampledProgress);
  if (!frame) return null;

  const time = formatReplayTime(frame.instant, track.durationMs);
  const speed = formatMeasurement(frame.speedKn);

  return (
    <View>
      <SpeedProfile speedsKn={track.speedProfileKn} />
      {/* The slider passes its props to a native view, which does not translate `aria-*`. */}
      <Slider
        accessibilityLabel="Replay position"
        accessibilityValue={{ text: `${time}, ${speed} knots` }}
        tapToSeek
        value={sampledProgress}
        onValueChange={seekTo}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.row}>
        <Touchable
          aria-label={isPlaying ? "Pause replay" : "Play replay"}
          onPress={togglePlayback}
          style={styles.playButton}
        >
          <Icon name={isPlaying ? "pause" : "play"} size={24} color="onPrimary" />
        </Touchable>
        <View accessible style={styles.readout}>
          <AppText variant="bodyStrong" isNumeric>
            {time}
          </AppText>
          <AppText variant="secondary" color="textMuted" isNumeric>
            {speed} kn
          </AppText>
        </View>
        <SegmentedControl
          label="Replay speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={setRate}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The slider's track is at its vertical centre, and forms the base line of the speed profile.
  slider: { height: sizes.touchTarget, marginTop: spacing.xs - sizes.touchTarget / 2 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: spacing.sm },
  playButton: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
  readout: { flexGrow: 1, paddingLeft: spacing.md },
}));
