// Checks the output of `build:native` and `build:functions`.

import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_HERMES_BUNDLE_BYTES = 7_000_000;

function listFiles(directory: string, extension: string): string[] {
  const files = readdirSync(directory, { recursive: true, encoding: "utf8" }).filter((file) =>
    file.endsWith(extension),
  );
  if (files.length === 0) throw new Error(`${directory} has no ${extension} file`);
  return files.map((file) => path.join(directory, file));
}

function checkForDevSources(sourceMapFile: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, "utf8"));
  const ownSources = sources.filter((source) => !source.includes("node_modules/"));
  const devSources = ownSources.filter((source) => /(^|\/)dev\//.test(source));
  if (devSources.length > 0) throw new Error(`${sourceMapFile} includes ${devSources.join(", ")}`);
  console.log(`${sourceMapFile}: ${ownSources.length} project files, none from dev/`);
}

function checkBundleSize(bundleFile: string): void {
  const { size } = statSync(bundleFile);
  if (size > MAX_HERMES_BUNDLE_BYTES)
    throw new Error(`${bundleFile} is ${size} bytes; the maximum is ${MAX_HERMES_BUNDLE_BYTES}`);
  console.log(`${bundleFile}: ${size} bytes`);
}

[...listFiles("dist", ".map"), ...listFiles("functions/lib", ".map")].forEach(checkForDevSources);
listFiles("dist", ".hbc").forEach(checkBundleSize);
