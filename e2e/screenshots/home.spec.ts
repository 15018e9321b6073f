import { test } from "@playwright/test";

import { saveProfile } from "../../api/account/saveProfile";
import { saveContact } from "../../api/contacts/saveContact";
import { registerTrip } from "../../api/trips/registerTrip";
import { deleteVessel } from "../../api/vessels/deleteVessel";
import { saveVessel } from "../../api/vessels/saveVessel";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/units";
import { buildSailPlanRequest } from "../../tests/support/tripRequests";
import { captureScreen } from "../support/captureScreen";
import { LONGEST_NAME } from "../support/longestNames";
import { openSignedInApp, pressButton, setPhoneState } from "../support/previewApp";

const PORTSMOUTH = { lat: 50.79, lon: -1.108, name: "Portsmouth" };
const LONGEST_DESTINATION_NAME = "Royal Southampton Yacht Club visitors’ pontoon at Gins Reach";
const LONGEST_VESSEL_NAME = "Spirit of the Western Approaches XXXVIII";

async function registerPastTrip(skipper, ageDays, durationMs, overrides = {}) {
  const startedAt = Date.now() - ageDays * DAY_MS;
  const times = { etaAt: startedAt + durationMs, endedAt: startedAt + durationMs };
  await registerTrip(
    skipper.api,
    buildSailPlanRequest(skipper, startedAt, { ...times, ...overrides }),
  );
}

test("home before the first trip", async ({ page }) => {
  await openSignedInApp(page);
  await captureScreen(page, "home/home-empty");

  await pressButton(page, /^Plan trip/);
  await pressButton(page, "Next");
  await pressButton(page, "Use my position");
  await page.getByText("Tap to set your destination").waitFor();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await captureScreen(page, "home/home-draft");
});

test("home with past trips", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  await registerPastTrip(skipper, 14, 6 * HOUR_MS, {
    activity: "fishing",
    waypoint: { lat: 50.668, lon: -0.952, name: "Nab Tower" },
    destination: PORTSMOUTH,
  });
  await registerPastTrip(skipper, 7, 80 * MINUTE_MS);
  await openSignedInApp(page, { skipper });
  await page.getByText("Go again").waitFor();
  await captureScreen(page, "home/home", { includeSmall: true });

  await page.route(/getAccount|listTrips/, (route) => route.abort());
  // The cached account is requested again only once it is stale.
  await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await page.reload();
  await page.getByText("Can’t reach Shoreward").waitFor();
  await captureScreen(page, "home/home-offline");

  await pressButton(page, /^Nab Tower and back/);
  await captureScreen(page, "plan/summary-go-again");
  await setPhoneState(page, { hasNotificationPermission: false });
  await pressButton(page, "Start trip");
  await pressButton(page, "OK");
  await captureScreen(page, "plan/start-notifications-off");
});

test("the longest names and a deleted vessel", async ({ page }) => {
  const skipper = await createSkipper(createUniqueLogin());
  const { api, account } = skipper;
  const { updatedAt, ...vessel } = account.vessels[0];
  const vesselId = crypto.randomUUID();
  await saveProfile(api, {
    name: LONGEST_NAME,
    mobile: "+447700900123",
    assistanceNumber: null,
  });
  await saveContact(api, {
    id: crypto.randomUUID(),
    name: LONGEST_NAME,
    mobile: "+447700900321",
  });
  await saveVessel(api, { ...vessel, id: vesselId, name: LONGEST_VESSEL_NAME });
  await registerPastTrip(skipper, 14, HOUR_MS);
  await registerPastTrip(skipper, 7, 30 * HOUR_MS, {
    vesselId,
    destination: { lat: 50.79, lon: -1.41, name: LONGEST_DESTINATION_NAME },
  });
  await deleteVessel(api, vessel.id);
  await openSignedInApp(page, { skipper });
  await page.getByText("Go again").waitFor();
  await captureScreen(page, "home/home-long-names");

  await pressButton(page, /^Portsmouth to Royal/);
  await captureScreen(page, "plan/summary-long-names", { includeSmall: true });
  await pressButton(page, /nm one way/);
  await captureScreen(page, "plan/route-long-names");
  await pressButton(page, "Done");
  await pressButton(page, "Back");

  await pressButton(page, /^Portsmouth to Cowes/);
  await captureScreen(page, "plan/summary-vessel-deleted");
});
