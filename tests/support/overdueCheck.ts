import { MINUTE_MS } from "../../domain/units";
import { checkOverdueTrips } from "../../functions/src/alerts/checkOverdueTrips";

export function runCheck(server, dependencyOverrides = {}) {
  return checkOverdueTrips({ ...server.dependencies, ...dependencyOverrides });
}

/** Advances the test server's clock and runs the check each minute, as the scheduler does. */
export async function runScheduledChecks(server, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    server.clock.advanceTime(MINUTE_MS);
    await runCheck(server);
  }
}
