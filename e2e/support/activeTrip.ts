import { advanceTime, openSignedInApp } from "./previewApp";
import { generateTrack } from "../../dev/tracks/generateTrack";
import { MINUTE_MS } from "../../domain/units";
import { buildSailPlanStart } from "../../tests/support/trackedTrips";

const WAYPOINT = { lat: 50.755, lon: -1.15, name: null };

export function advanceMinutes(page, minutes) {
  return advanceTime(page, minutes * MINUTE_MS, 5 * MINUTE_MS);
}

export function pressRow(page, title) {
  return page.getByRole("button", { name: title }).last().click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

/** Starts an 80-minute passage from Portsmouth to Cowes on Home, and opens Active Trip. */
export async function startPassage(page, skipper, { mode = "sailPlan", ...planOverrides } = {}) {
  const now = await page.evaluate(() => window.services.clock.now());
  const start = buildSailPlanStart(skipper.account.vessels[0], now, {
    waypoint: WAYPOINT,
    etaAt: now + 80 * MINUTE_MS,
    ...planOverrides,
  });
  const route = [start.plan.start, WAYPOINT, start.plan.destination];
  const fixes = generateTrack({ route, speedKn: 6, startAt: now, periodMs: MINUTE_MS });
  await page.evaluate(
    async ([tripStart, trackFixes]) => {
      await window.services.tracker.startTrip(tripStart);
      window.simulator.followTrack(trackFixes);
    },
    [{ ...start, mode }, fixes],
  );
  await pressRow(page, "Trip under way");
}

/** Opens Active Trip 51 minutes into the passage. */
export async function openPassage(page, { os = "ios", skipper = undefined, ...options } = {}) {
  skipper = await openSignedInApp(page, { os, skipper });
  await startPassage(page, skipper, options);
  await waitForText(page, "Last report");
  await advanceMinutes(page, 51);
  return skipper;
}
