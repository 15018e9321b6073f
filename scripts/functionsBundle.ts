import { cp, rm } from "node:fs/promises";

import { build, type BuildOptions, context } from "esbuild";

type BundleOptions = {
  entries: { functions: string; website: string; follower: string };
  outputDirectory: string;
  shouldWatch?: boolean;
};

export const PRODUCTION_BUNDLE: BundleOptions = {
  entries: {
    functions: "functions/src/index.ts",
    website: "website/index.tsx",
    follower: "website/follower/index.ts",
  },
  outputDirectory: "functions/lib",
};

/** Bundles the functions, the two browser scripts that they serve, and the Nearby data. */
export async function bundleFunctions({
  entries,
  outputDirectory,
  shouldWatch,
}: BundleOptions): Promise<void> {
  const common: BuildOptions = {
    bundle: true,
    sourcemap: "external",
    sourcesContent: false,
    outdir: outputDirectory,
    loader: { ".svg": "text", ".png": "dataurl" },
    logLevel: "warning",
  };
  const builds: BuildOptions[] = [
    {
      ...common,
      entryPoints: { index: entries.functions },
      platform: "node",
      target: "node20",
      external: ["firebase-admin", "firebase-functions"],
      define: { "process.env.NODE_ENV": '"production"' },
    },
    {
      ...common,
      entryPoints: { "website/index": entries.website, "follower/index": entries.follower },
      target: ["safari15", "chrome100"],
      minify: true,
    },
  ];

  await rm(outputDirectory, { recursive: true, force: true });
  await cp("functions/data", `${outputDirectory}/data`, { recursive: true });
  await cp("src/assets/logo.svg", `${outputDirectory}/website/logo.svg`);
  await cp("src/assets/icons/favicon.svg", `${outputDirectory}/website/favicon.svg`);
  await cp("src/assets/illustrations", `${outputDirectory}/website/illustrations`, {
    recursive: true,
  });
  for (const options of builds) {
    await build(options);
    if (shouldWatch) await (await context(options)).watch();
  }
}
