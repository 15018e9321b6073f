// Usage: tsx dev/runWithEmulators.ts [--watch] <command> [arguments…]
// Runs the command while the Firebase emulators and the local SMS gateway are up.

import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import type { Readable } from "node:stream";

import { OFFLINE_ENVIRONMENT, PROJECT_ID, SMTP_PORT } from "./config";
import { getEmulatorFirestore } from "./emulatorAdmin";
import { appendLogEntry } from "./functions/devStore";
import { startSmsGateway } from "./smsGateway";
import { bundleFunctions } from "../scripts/functionsBundle";

const DEV_ENTRIES = {
  functions: "dev/functions/index.ts",
  website: "dev/website/index.tsx",
  follower: "dev/follower/index.ts",
};

function spawnEmulators() {
  const options = [
    "--config",
    "firebase.dev.json",
    "--project",
    PROJECT_ID,
    "--log-verbosity",
    "QUIET",
  ];
  const emulators = spawn("firebase", ["emulators:start", ...options], {
    stdio: ["ignore", "pipe", "inherit"],
    // npm_config_offline skips the CLI's 10 s version check.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, npm_config_offline: "true" },
    // In its own process group the CLI gets one SIGINT, from us. A second would orphan Firestore.
    detached: true,
  });
  // Standard output is left to the command.
  emulators.stdout.pipe(process.stderr);
  return emulators;
}

function waitUntilReady(emulators: ChildProcessByStdio<null, Readable, null>): Promise<void> {
  return new Promise((resolve) => {
    emulators.stdout.on(
      "data",
      (chunk) => String(chunk).includes("All emulators ready") && resolve(),
    );
  });
}

async function runWithEmulators(
  [command = "", ...commandArguments]: string[],
  shouldWatch: boolean,
) {
  await bundleFunctions({
    entries: DEV_ENTRIES,
    outputDirectory: "dev/functions/lib",
    shouldWatch,
  });
  await startSmsGateway(SMTP_PORT, (text) =>
    appendLogEntry(getEmulatorFirestore(), { kind: "text", ...text }),
  );

  let exitCode = 1;
  const emulators = spawnEmulators().on("exit", () => process.exit(exitCode));
  const stopEmulators = () => emulators.killed || emulators.kill("SIGINT");
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopEmulators);
  await waitUntilReady(emulators);

  const child = spawn(command, commandArguments, {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  process.on("exit", () => child.kill());
  await once(child, "exit");
  exitCode = child.exitCode ?? 1;
  // Discards the shutdown messages, so that the command's result is the last output.
  emulators.stdout.unpipe().resume();
  stopEmulators();
}

const shouldWatch = process.argv[2] === "--watch";
void runWithEmulators(process.argv.slice(shouldWatch ? 3 : 2), shouldWatch);
