import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

export const PLAYBACK_RATES = [1, 10, 60] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** Runs on the UI thread, because a read from the JS thread can miss a write that precedes it. */
function animateToEnd(progress: SharedValue<number>, fullDurationMs: number, onFinish: () => void) {
  "worklet";
  if (progress.get() >= 1) progress.set(0);
  const timing = {
    duration: (1 - progress.get()) * fullDurationMs,
    easing: Easing.linear,
    // The user asked for this movement; under reduced motion the default would skip to the end.
    reduceMotion: ReduceMotion.Never,
  };
  progress.set(
    withTiming(1, timing, (isFinished) => {
      if (isFinished) scheduleOnRN(onFinish);
    }),
  );
}

/** Animates `progress` from 0 to 1 over `durationMs` of recorded time, divided by the rate. */
export function usePlayback(progress: SharedValue<number>, durationMs: number) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState<PlaybackRate>(60);

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) return;
      scheduleOnUI(animateToEnd, progress, durationMs / rate, () => setIsPlaying(false));
      return () => cancelAnimation(progress);
    }, [isPlaying, rate, progress, durationMs]),
  );

  function seekTo(newProgress: number): void {
    setIsPlaying(false);
    progress.set(newProgress);
  }

  return { isPlaying, rate, setRate, togglePlayback: () => setIsPlaying(!isPlaying), seekTo };
}
