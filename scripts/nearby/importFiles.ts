import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { type Conversion, convertElement } from "./convertElement";
import { mergeDuplicates } from "./mergeDuplicates";
import { readOverpassFile } from "./overpassFile";
import { CATEGORIES, type Category, type Poi } from "../../domain/nearby/poi";

const EXAMPLE_ID_COUNT = 3;

function describeSkipped(conversions: readonly Conversion[]): string[] {
  const skipped = conversions.filter((conversion) => conversion.status === "skipped");
  const reasons = [...new Set(skipped.map(({ reason }) => reason))].sort();
  return reasons.map((reason) => {
    const ids = skipped
      .filter((entry) => entry.reason === reason)
      .map(({ elementId }) => elementId);
    return `Skipped ${ids.length} (${reason}), e.g. ${ids.slice(0, EXAMPLE_ID_COUNT).join(", ")}`;
  });
}

async function convertFile(filePath: string): Promise<Conversion[]> {
  const elements = await readOverpassFile(filePath);
  const conversions = elements.flatMap(convertElement);
  if (conversions.every(({ status }) => status === "skipped")) {
    const summary = `${filePath} yields no POI; elements.length is ${elements.length}`;
    throw new Error([summary, ...describeSkipped(conversions)].join("\n"));
  }
  return conversions;
}

function selectPois(conversions: readonly Conversion[], category: Category): Poi[] {
  return conversions.flatMap((conversion) =>
    conversion.status === "converted" && conversion.category === category ? [conversion.poi] : [],
  );
}

/** Writes one POI a line, so that a diff shows which POIs changed. */
function serialisePois(pois: readonly Poi[]): string {
  return `[\n${pois.map((poi) => JSON.stringify(poi)).join(",\n")}\n]\n`;
}

/**
 * Replaces every category's file in `outputDirectory` and returns the report's lines. Rejects
 * before it writes anything if any of `filePaths` is unreadable, truncated or yields no POI.
 */
export async function importFiles(filePaths: string[], outputDirectory: string): Promise<string[]> {
  const conversions = mergeDuplicates((await Promise.all(filePaths.map(convertFile))).flat());

  await mkdir(outputDirectory, { recursive: true });
  const reportLines: string[] = [];
  for (const category of CATEGORIES) {
    const pois = selectPois(conversions, category);
    const outputPath = path.join(outputDirectory, `${category}.json`);
    await writeFile(outputPath, serialisePois(pois));
    reportLines.push(`Wrote ${pois.length} to ${outputPath}`);
  }
  return [...reportLines, ...describeSkipped(conversions)];
}
