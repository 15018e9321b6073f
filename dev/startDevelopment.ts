// Usage: tsx dev/startDevelopment.ts <preview | device>
// Seeds the running emulators, then runs the overdue check on a timer beside Expo.

import { spawn } from "node:child_process";

import { FUNCTIONS_URL, PREVIEW_PORT, PREVIEW_URL } from "./config";
import { createSkipper } from "./seed/createSkipper";
import { SEED_LOGIN } from "./seed/login";
import { seedPastTrips } from "./seed/seedPastTrips";
import { runOverdueCheck } from "./simulatorClient";

const OVERDUE_CHECK_PERIOD_MS = 15_000;

async function startDevelopment(entry: string) {
  await seedPastTrips(await createSkipper(SEED_LOGIN));
  await runOverdueCheck();
  setInterval(
    () => runOverdueCheck().catch((error) => console.error(`Overdue check: ${error}`)),
    OVERDUE_CHECK_PERIOD_MS,
  );

  console.log(`
  App       ${entry === "preview" ? `${PREVIEW_URL}/simulator.html` : "open the development build on the phone"}
  Website   ${FUNCTIONS_URL}/website/
  Sign in   ${SEED_LOGIN.email} / ${SEED_LOGIN.password}
`);

  const entryOptions = entry === "device" ? ["--dev-client", "--scheme", "shoreward"] : [];
  spawn("expo", ["start", `dev/${entry}`, "--port", String(PREVIEW_PORT), ...entryOptions], {
    // Without a terminal on its input, Expo leaves Ctrl-C to the whole process group.
    stdio: ["ignore", "inherit", "inherit"],
  }).on("exit", (exitCode) => process.exit(exitCode ?? 0));
}

void startDevelopment(process.argv[2] ?? "preview");
