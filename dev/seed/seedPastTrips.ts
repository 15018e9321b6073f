import { parse } from "date-fns/parse";
import { subDays } from "date-fns/subDays";

import type { Skipper } from "./createSkipper";
import { PAST_TRIPS, type SeedTrip } from "./pastTrips";
import { uploadTrack } from "./uploadTrack";
import type { ApiClient } from "../../api/client";
import { endTrip } from "../../api/trips/endTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { updatePlan } from "../../api/trips/updatePlan";
import { saveVessel } from "../../api/vessels/saveVessel";
import type { Account } from "../../domain/account/account";
import { calculatePathNm } from "../../domain/geo/geodesy";
import type { Fix } from "../../domain/track/fix";
import { calculateEta } from "../../domain/trip/eta";
import type { RegisterTripRequest } from "../../domain/trip/requests";
import { listRoutePositions } from "../../domain/trip/sailPlan";
import { MINUTE_MS, SECOND_MS } from "../../domain/units";
import { generateTrack } from "../tracks/generateTrack";

/** At this period, each trip's track fits one request. */
const REPORT_PERIOD_MS = 30 * SECOND_MS;

async function addVessels(api: ApiClient): Promise<Account> {
  const identifiers = { sailNumber: null, callSign: null, mmsi: null, beaconHexId: null };
  const rib = { name: "Sea Otter", type: "rib", lengthM: 5.8, hullColour: "Orange" } as const;
  const kayak = { name: "Puffin", type: "kayak", lengthM: 5.2, hullColour: "Yellow" } as const;
  await saveVessel(api, { id: crypto.randomUUID(), ...rib, ...identifiers });
  return saveVessel(api, { id: crypto.randomUUID(), ...kayak, ...identifiers });
}

function generateFixes({ from, legs }: SeedTrip, startedAt: number): Fix[] {
  const fixes: Fix[] = [];
  for (const { speedKn, marks } of legs) {
    const lastFix = fixes.pop();
    const route = [lastFix ?? from, ...marks.map(([lat, lon]) => ({ lat, lon }))];
    const startAt = lastFix?.recordedAt ?? startedAt;
    fixes.push(...generateTrack({ route, speedKn, startAt, periodMs: REPORT_PERIOD_MS }));
  }
  return fixes;
}

function buildRegistration(
  { from, plan }: SeedTrip,
  account: Account,
  startedAt: number,
): RegisterTripRequest {
  const trip = {
    id: crypto.randomUUID(),
    startedAt,
    changedAt: startedAt,
    endedAt: null,
    timeZone: "Europe/London",
    intervalSec: 0,
    flagAlpha: false,
  } as const;
  if (!plan) return { ...trip, mode: "trackOnly" };

  const { vesselName, ...planFields } = plan;
  const vessel = account.vessels.find(({ name }) => name === vesselName);
  if (!vessel) throw new Error(`vesselName is "${vesselName}"; the account has no such vessel`);

  const sailPlan = {
    start: from,
    waypoint: null,
    departureAt: startedAt,
    timeOnSiteMin: 0,
    note: "",
    ...planFields,
  };
  return {
    ...trip,
    ...sailPlan,
    mode: "sailPlan",
    vesselId: vessel.id,
    etaAt: calculateEta({ ...sailPlan, routeNm: calculatePathNm(listRoutePositions(sailPlan)) }),
    checkedItemIds: account.checklist.map(({ id }) => id),
  };
}

async function seedTrip(api: ApiClient, account: Account, seed: SeedTrip): Promise<void> {
  const startedAt = parse(seed.startTime, "HH:mm", subDays(Date.now(), seed.daysAgo)).getTime();
  const fixes = generateFixes(seed, startedAt);
  const endedAt = fixes.at(-1)?.recordedAt ?? startedAt;
  const registration = buildRegistration(seed, account, startedAt);
  const tripId = registration.id;

  if (seed.divertedTo) {
    const edit = { destination: seed.divertedTo, etaAt: endedAt + 10 * MINUTE_MS };
    await registerTrip(api, registration);
    await updatePlan(api, { tripId, changedAt: (startedAt + endedAt) / 2, edit });
    await endTrip(api, { tripId, endedAt, finalReport: null });
  } else {
    await registerTrip(api, { ...registration, endedAt });
  }
  await uploadTrack(api, tripId, fixes);
}

/** Adds two vessels and a few months of Solent trips. The skipper must have no active trip. */
export async function seedPastTrips({ api }: Skipper): Promise<void> {
  const account = await addVessels(api);
  // In sequence, because the Functions emulator starts a process for each concurrent request.
  for (const seed of PAST_TRIPS) await seedTrip(api, account, seed);
}
