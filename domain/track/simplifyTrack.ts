import simplify from "simplify-js";

import { calculateBounds } from "../geo/bounds";
import type { LatLng } from "../geo/latLng";
import { type Point, projectPosition } from "../geo/projectPosition";

/** Douglas-Peucker is quadratic and deeply recursive on a regular zigzag, such as a boat tacking. */
const BATCH_SIZE = 500;

/** Skips the library's radial pass, which cuts off the turning point of an out-and-back track. */
const IS_HIGH_QUALITY = true;

function simplifyInBatches<Vertex extends Point>(vertices: Vertex[], tolerance: number): Vertex[] {
  const retained: Vertex[] = [];
  for (let start = 0; start < vertices.length; start += BATCH_SIZE) {
    const batch = vertices.slice(start, start + BATCH_SIZE);
    // simplify-js returns the objects that it was given, but its types are not generic.
    retained.push(...(simplify(batch, tolerance, IS_HIGH_QUALITY) as Vertex[]));
  }
  return retained;
}

/** Returns at most `maxPointCount` of `points` for drawing, and always the first and the last. */
export function simplifyTrack<T extends LatLng>(points: readonly T[], maxPointCount = 2000): T[] {
  const bounds = calculateBounds(points);
  if (!bounds || points.length <= maxPointCount) return [...points];

  let vertices = points.map((point) => {
    const { x, y } = projectPosition(point, bounds.centre);
    return { x, y, point };
  });
  let toleranceDeg = Math.max(bounds.latSpanDeg, bounds.lonSpanDeg) / (10 * maxPointCount);
  while (vertices.length > Math.max(2, maxPointCount)) {
    vertices = simplifyInBatches(vertices, toleranceDeg);
    toleranceDeg *= 2;
  }
  return vertices.map(({ point }) => point);
}
