import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { importFiles } from "./importFiles";
import { createNearbySearch } from "../../functions/src/nearby/nearbySearch";

const tags = { leisure: "marina", name: "Tern Marina" };
const marina = { type: "node", id: 1, lat: 43.32, lon: -1.99, tags };
const corners = [
  { lat: 43.31, lon: -2 },
  { lat: 43.33, lon: -1.98 },
];

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "nearby-"));
});

afterEach(() => rm(directory, { recursive: true }));

async function writeInput(fileName, content) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function importElements(elements) {
  return importFiles([await writeInput("input.json", JSON.stringify({ elements }))], directory);
}

async function readPorts() {
  return JSON.parse(await readFile(path.join(directory, "ports.json"), "utf8"));
}

it("writes a bundle in which the server treats the imported coast as covered", async () => {
  await importElements([marina]);

  const response = createNearbySearch(directory)({ category: "vhf", ...corners[0], radiusKm: 25 });

  expect(response).toEqual({ items: [], isCovered: true });
});

it.each([
  ["center", { center: { lat: 43.32, lon: -1.99 } }],
  ["bounds", { bounds: { minlat: 43.31, minlon: -2, maxlat: 43.33, maxlon: -1.98 } }],
  ["geometry", { geometry: [null, ...corners] }],
  ["members", { type: "relation", members: [{ geometry: corners }] }],
])("takes an area's position from its %s", async (_field, fields) => {
  await importElements([{ type: "way", id: 2, tags, ...fields }]);

  expect(await readPorts()).toMatchObject([{ lat: 43.32, lon: -1.99 }]);
});

it("centres an area that crosses the antimeridian", async () => {
  const bounds = { minlat: -16.8, minlon: 179.99, maxlat: -16.8, maxlon: -179.97 };

  await importElements([{ type: "way", id: 2, tags, bounds }]);

  expect(await readPorts()).toMatchObject([{ lon: -179.99 }]);
});

it("reads a gzipped file", async () => {
  const filePath = await writeInput(
    "input.json.gz",
    gzipSync(JSON.stringify({ elements: [marina] })),
  );

  await importFiles([filePath], directory);

  expect(await readPorts()).toMatchObject([{ id: "node/1", name: "Tern Marina" }]);
});

it("merges equal names within 500 m and keeps the duplicate's channel", async () => {
  await importElements([marina, { ...marina, id: 2, lat: 43.324, tags: { ...tags, vhf: "9" } }]);

  expect(await readPorts()).toMatchObject([{ id: "node/1", tags: { channel: "9" } }]);
});

it("keeps equal names beyond 500 m", async () => {
  await importElements([marina, { ...marina, id: 2, lat: 43.325 }]);

  expect(await readPorts()).toHaveLength(2);
});

it("keeps equal names whose channels differ", async () => {
  await importElements([
    { ...marina, tags: { ...tags, vhf: "9" } },
    { ...marina, id: 2, tags: { ...tags, vhf: "12" } },
  ]);

  expect(await readPorts()).toHaveLength(2);
});

it("reports what it skipped and why", async () => {
  const reportLines = await importElements([marina, { type: "way", id: 2, tags }]);

  expect(reportLines).toContain(
    'Skipped 1 (ports: no position; end the query with "out center"), e.g. way/2',
  );
});

describe.each([
  ["cut-off JSON", '{"elements":[{"type":', /bad\.json.*SyntaxError/],
  ["GeoJSON", '{"type":"FeatureCollection","features":[]}', /at elements\n.*not GeoJSON/],
  ["XML", '<?xml version="1.0"?><osm/>', /\[out:json\] query/],
  [
    "a latitude of 91",
    JSON.stringify({ elements: [{ ...marina, lat: 91 }] }),
    /elements\[0\]\.lat/,
  ],
  ["no usable element", '{"elements":[]}', /bad\.json yields no POI/],
  [
    "a runtime-error remark",
    JSON.stringify({ elements: [marina], remark: "runtime error: Query timed out" }),
    /truncated.*Query timed out/,
  ],
])("a file with %s", (_description, content, expectedMessage) => {
  it("is rejected with its cause", async () => {
    const filePath = await writeInput("bad.json", content);

    await expect(importFiles([filePath], directory)).rejects.toThrow(expectedMessage);
  });

  it("leaves the bundle unchanged, even beside a good file", async () => {
    await importElements([marina]);
    const goodPath = await writeInput(
      "good.json",
      JSON.stringify({ elements: [{ ...marina, id: 7 }] }),
    );

    await importFiles([goodPath, await writeInput("bad.json", content)], directory).catch(() => {});

    expect(await readPorts()).toMatchObject([{ id: "node/1" }]);
  });
});
