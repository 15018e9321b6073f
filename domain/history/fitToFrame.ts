import { calculateBounds } from "../geo/bounds";
import type { LatLng } from "../geo/latLng";
import { type Point, projectPosition } from "../geo/projectPosition";

/** About 200 m, so that GPS jitter is not enlarged to fill the frame. */
const MIN_HALF_SPAN_DEG = 0.002;

type Frame = { width: number; height: number; padding: number };

/** Scales a simplified track to the centre of `frame`, keeping its proportions. */
export function fitToFrame(
  positions: readonly LatLng[],
  { width, height, padding }: Frame,
): Point[] {
  const bounds = calculateBounds(positions);
  if (!bounds) return [];

  const points = positions.map((position) => projectPosition(position, bounds.centre));
  const scale = Math.min(
    (width / 2 - padding) / Math.max(MIN_HALF_SPAN_DEG, ...points.map(({ x }) => x)),
    (height / 2 - padding) / Math.max(MIN_HALF_SPAN_DEG, ...points.map(({ y }) => y)),
  );
  return points.map(({ x, y }) => ({ x: width / 2 + x * scale, y: height / 2 + y * scale }));
}
