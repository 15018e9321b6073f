// Usage: tsx dev/runWithEmulators.ts [--watch] <command> [arguments…]
// Runs the command while the Firebase emulators and the local SMS gateway are up.

import { spawn } from "node:child_process";

import { OFFLINE_ENVIRONMENT, PROJECT_ID, SMTP_PORT } from "./config";
import { getEmulatorFirestore } from "./emulatorAdmin";
import { appendLogEntry } from "./functions/devStore";
import { startSmsGateway } from "./smsGateway";
import { bundleFunctions } from "../scripts/functionsBundle";

async function runWithEmulators(command: string, shouldWatch: boolean) {
  await bundleFunctions({
    entries: {
      functions: "dev/functions/index.ts",
      website: "dev/website/index.tsx",
      follower: "dev/follower/index.ts",
    },
    outputDirectory: "dev/functions/lib",
    shouldWatch,
  });
  await startSmsGateway(SMTP_PORT, (text) =>
    appendLogEntry(getEmulatorFirestore(), { kind: "text", ...text }),
  );

  const options = [
    "--config",
    "firebase.dev.json",
    "--project",
    PROJECT_ID,
    "--log-verbosity",
    "QUIET",
  ];
  const emulators = spawn("firebase", ["emulators:exec", ...options, command], {
    stdio: "inherit",
    // npm_config_offline skips the CLI's 10 s version check.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, npm_config_offline: "true", EXPO_OFFLINE: "1" },
  });

  // Ctrl-C also reaches the CLI, which needs time to stop the emulators.
  process.on("SIGINT", () => {});
  emulators.on("exit", (exitCode) => process.exit(exitCode ?? 1));
}

const shouldWatch = process.argv[2] === "--watch";
void runWithEmulators(process.argv.slice(shouldWatch ? 3 : 2).join(" "), shouldWatch);
