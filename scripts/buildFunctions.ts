import { bundleFunctions } from "./functionsBundle";

void bundleFunctions({
  entries: {
    functions: "functions/src/index.ts",
    website: "website/index.tsx",
    follower: "website/follower/index.ts",
  },
  outputDirectory: "functions/lib",
});
