import { useMemo } from "react";
import type { SharedValue } from "react-native-reanimated";

import { TrackLine } from "./TrackLine";
import { countFixesUntil, getReplayFrame } from "../../../domain/history/replayFrame";
import type { TripTrack } from "../../../domain/history/tripTrack";
import { useSampledValue } from "../../hooks/history/useSampledValue";
import { BoatMarker } from "../map/BoatMarker";

type Props = { track: TripTrack; progress: SharedValue<number> };

const FRAME_PERIOD_MS = 16;

/**
 * The only component that renders on each frame of a replay. The marker moves through its position
 * prop, which Google's map supports on both platforms, unlike Reanimated's animated props.
 */
export function ReplayBoat({ track: { fixes, line }, progress }: Props) {
  const sampledProgress = useSampledValue(progress, FRAME_PERIOD_MS);
  const frame = getReplayFrame(fixes, sampledProgress);
  const passedCount = frame ? countFixesUntil(line, frame.instant) : 0;
  const passedLine = useMemo(() => line.slice(0, passedCount), [line, passedCount]);
  if (!frame) return null;

  // The current leg is a separate line, so that the long one is sent to the map only when it grows.
  return (
    <>
      <TrackLine positions={line} isFaded={sampledProgress > 0} />
      <TrackLine positions={passedLine} />
      <TrackLine positions={[...passedLine.slice(-1), frame.position]} />
      <BoatMarker position={frame.position} label="Boat" />
    </>
  );
}
