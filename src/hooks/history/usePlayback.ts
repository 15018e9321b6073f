import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const PLAYBACK_RATES = [1, 10, 60] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** Animates `progress` from 0 to 1 over `durationMs` of recorded time, divided by the rate. */
export function usePlayback(progress: SharedValue<number>, durationMs: number) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState<PlaybackRate>(60);

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) return;
      const timing = {
        duration: ((1 - progress.get()) * durationMs) / rate,
        easing: Easing.linear,
        // The user asked for this movement; under reduced motion the default would skip to the end.
        reduceMotion: ReduceMotion.Never,
      };
      progress.set(
        withTiming(1, timing, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsPlaying, false);
        }),
      );
      return () => cancelAnimation(progress);
    }, [isPlaying, rate, progress, durationMs]),
  );

  function togglePlayback(): void {
    if (progress.get() >= 1) progress.set(0);
    setIsPlaying(!isPlaying);
  }

  function seekTo(newProgress: number): void {
    setIsPlaying(false);
    progress.set(newProgress);
  }

  return { isPlaying, rate, setRate, togglePlayback, seekTo };
}
