import { useCallback, useRef, useState } from "react";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** Returns a shared value that starts at 0 as state, which changes at most once per `periodMs`. */
export function useSampledValue(sharedValue: SharedValue<number>, periodMs: number): number {
  const [sample, setSample] = useState(0);
  const latestValue = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleChange = useCallback(
    (value: number) => {
      latestValue.current = value;
      timer.current ??= setTimeout(() => {
        timer.current = undefined;
        setSample(latestValue.current);
      }, periodMs);
    },
    [periodMs],
  );

  useAnimatedReaction(
    () => sharedValue.get(),
    (value) => scheduleOnRN(handleChange, value),
  );

  return sample;
}
