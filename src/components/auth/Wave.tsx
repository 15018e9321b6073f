import { useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";

type Props = {
  color: ColorName;
  height: number;
  /** The starting offset, as a fraction of the wavelength. */
  phase: number;
  periodMs: number;
};

const AMPLITUDE = 14;
const WAVELENGTH_COUNT = 3;

/** Slides by one wavelength, the window's width, in a loop. Reanimated stops it under reduced motion. */
export function Wave({ color, height, phase, periodMs }: Props) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -width * (phase + progress.get()) }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
  }, [progress, periodMs]);

  const wavelengthPath = `q${width / 4} ${-2 * AMPLITUDE} ${width / 2} 0t${width / 2} 0`;
  return (
    <Animated.View style={[styles.wave, slideStyle]}>
      <Svg width={width * WAVELENGTH_COUNT} height={height}>
        <Path
          d={`M0 ${AMPLITUDE}${wavelengthPath.repeat(WAVELENGTH_COUNT)}V${height}H0z`}
          fill={colors[color]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ wave: { position: "absolute", left: 0, bottom: 0 } });
