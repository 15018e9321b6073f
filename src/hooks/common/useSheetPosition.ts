import { useCallback, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DEBOUNCE_MS = 80;

/**
 * Returns a sheet's `animatedPosition` prop and the debounced y of its top edge. The sheet's own
 * `onChange` does not fire when its content changes height.
 */
export function useSheetPosition(initialPosition: number) {
  const { height: windowHeight } = useWindowDimensions();
  const animatedPosition = useSharedValue(initialPosition);
  const [settledPosition, setSettledPosition] = useState(initialPosition);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleMove = useCallback((position: number) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSettledPosition(position), DEBOUNCE_MS);
  }, []);

  useAnimatedReaction(
    () => Math.round(animatedPosition.get()),
    (position, previousPosition) => {
      // Until its first layout, the sheet is below the window.
      if (position !== previousPosition && position < windowHeight)
        scheduleOnRN(handleMove, position);
    },
  );

  return { animatedPosition, settledPosition };
}
