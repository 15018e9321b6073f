import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Polyline } from "react-native-svg";

import type { LatLng } from "../../../domain/geo/latLng";
import { fitToFrame } from "../../../domain/history/fitToFrame";
import { radii } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { Icon } from "../common/Icon";

type Props = { positions: readonly LatLng[]; width: number; height: number; lineWidth: number };

const GRID_ROW_COUNT = 4;

function buildGridPath(width: number, height: number): string {
  const cellSize = height / GRID_ROW_COUNT;
  const lines = [];
  for (let y = cellSize; y < height; y += cellSize) lines.push(`M0 ${y}H${width}`);
  for (let x = (width / 2) % cellSize || cellSize; x < width; x += cellSize)
    lines.push(`M${x} 0V${height}`);
  return lines.join("");
}

/** A track's shape on a chart grid, north up, with a ring at its start and a dot at its end. */
export function TrackDrawing({ positions, width, height, lineWidth }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = fitToFrame(positions, { width, height, padding: height / 7 });
  const start = points[0];
  const end = points.at(-1);
  const marker = { r: lineWidth * 1.6, strokeWidth: lineWidth * 0.7 };

  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={buildGridPath(width, height)} stroke={colors.primary} strokeOpacity={0.1} />
        {start && end && (
          <>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
              fill="none"
              stroke={colors.primary}
              strokeWidth={lineWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              {...marker}
              cx={start.x}
              cy={start.y}
              fill={colors.surface}
              stroke={colors.primary}
            />
            <Circle {...marker} cx={end.x} cy={end.y} fill={colors.text} stroke={colors.surface} />
          </>
        )}
      </Svg>
      {!start && <Icon name="boat-outline" size={height / 3} color="primary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: radii.button,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryTint,
  },
}));
