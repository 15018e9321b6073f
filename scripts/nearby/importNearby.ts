import { parseArgs } from "node:util";

import { importFiles } from "./importFiles";

const USAGE = "Usage: npm run import:nearby -- [--output-directory <directory>] <file>...";

async function runImport(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { "output-directory": { type: "string", default: "functions/data/nearby" } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const reportLines = await importFiles(filePaths, values["output-directory"]);
  console.log(reportLines.join("\n"));
}

runImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
