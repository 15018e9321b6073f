import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";

import * as z from "zod";

import { calculateBounds } from "../../domain/geo/bounds";
import { type LatLng, latLngSchema } from "../../domain/geo/latLng";

const { lat: latSchema, lon: lonSchema } = latLngSchema.shape;

// `out geom` with a bounding box writes null for each node outside it.
const geometrySchema = z.array(latLngSchema.nullable()).default([]);

const elementSchema = z.object({
  type: z.enum(["node", "way", "relation", "area", "count"]),
  id: z.number(),
  tags: z.record(z.string(), z.string()).default({}),
  lat: latSchema.optional(),
  lon: lonSchema.optional(),
  center: latLngSchema.optional(),
  bounds: z
    .object({ minlat: latSchema, minlon: lonSchema, maxlat: latSchema, maxlon: lonSchema })
    .optional(),
  geometry: geometrySchema,
  members: z.array(z.object({ geometry: geometrySchema })).default([]),
});
export type OverpassElement = z.infer<typeof elementSchema>;
export type OsmTags = OverpassElement["tags"];

const responseSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

const MAX_REPORTED_ISSUE_COUNT = 3;
const FORMAT_HINT =
  "Expected the complete raw response to an [out:json] query, not GeoJSON or XML.";

function parseResponse(json: string): OverpassElement[] {
  const { data, error } = responseSchema.safeParse(JSON.parse(json));
  if (error) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new Error(`unexpected structure\n${z.prettifyError({ issues })}`);
  }
  // After a timeout or memory error, Overpass returns status 200 and the elements found so far.
  if (data.remark?.includes("runtime error")) {
    throw new Error(`the response is truncated; remark is "${data.remark}"`);
  }
  return data.elements;
}

/** Reads the `[out:json]` response in `filePath`, which is gzipped if its name ends in `.gz`. */
export async function readOverpassFile(filePath: string): Promise<OverpassElement[]> {
  try {
    const bytes = await readFile(filePath);
    const json = new TextDecoder("utf-8", { fatal: true }).decode(
      filePath.endsWith(".gz") ? gunzipSync(bytes) : bytes,
    );
    return parseResponse(json);
  } catch (error) {
    const message = `Cannot read ${filePath} as Overpass JSON. ${String(error)}\n${FORMAT_HINT}`;
    throw new Error(message, { cause: error });
  }
}

function listPositions({ lat, lon, center, bounds, geometry, members }: OverpassElement): LatLng[] {
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  if (center) return [center];
  if (bounds) {
    return [
      { lat: bounds.minlat, lon: bounds.minlon },
      { lat: bounds.maxlat, lon: bounds.maxlon },
    ];
  }
  return [...geometry, ...members.flatMap((member) => member.geometry)].filter(
    (position) => position !== null,
  );
}

/** Returns a node's position or the centre of an area's box, to about a metre; null without either. */
export function getElementPosition(element: OverpassElement): LatLng | null {
  const centre = calculateBounds(listPositions(element))?.centre;
  if (!centre) return null;
  return { lat: Number(centre.lat.toFixed(5)), lon: Number(centre.lon.toFixed(5)) };
}
