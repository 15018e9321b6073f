import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../theme/useTheme";

type Props = { speedsKn: readonly number[] };

const HEIGHT = 44;

/** Keeps the drift of an anchored boat from filling the chart. */
const MIN_SCALE_KN = 2;

/** Each speed is the control point of a curve one unit wide, so the outline has no corners. */
function buildAreaPath(speedsKn: readonly number[]): string {
  const scaleKn = Math.max(MIN_SCALE_KN, ...speedsKn);
  const ys = speedsKn.map((speedKn) => HEIGHT * (1 - speedKn / scaleKn));
  const curves = ys.map((y, index) => {
    const nextY = ys[index + 1];
    return `Q${index + 0.5} ${y} ${index + 1} ${nextY === undefined ? HEIGHT : (y + nextY) / 2}`;
  });
  return `M0 ${HEIGHT}${curves.join("")}Z`;
}

export const SpeedProfile = memo(function SpeedProfile({ speedsKn }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${speedsKn.length} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={buildAreaPath(speedsKn)} fill={colors.primaryTint} />
      </Svg>
    </View>
  );
});
