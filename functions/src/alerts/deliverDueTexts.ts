import * as logger from "firebase-functions/logger";
import pMap from "p-map";

import { iteratePages } from "./iteratePages";
import { leaseDueTexts } from "./leaseDueTexts";
import { getOutboxRef, isRowDue, type OutboxRowRef } from "./outbox";
import { recordSendOutcomes } from "./recordSendOutcomes";
import { createSmsGateway, type SmsGateway } from "./smsGateway";
import { groupBy } from "../../../domain/groupBy";
import { LIMITS } from "../../../domain/limits";
import type { Dependencies } from "../dependencies";

const CONCURRENT_TRIP_COUNT = 8;
/** One for each text in progress, so that none waits in the pool after its trip was rechecked. */
const MAX_CONNECTION_COUNT = CONCURRENT_TRIP_COUNT * LIMITS.contacts;

type DueTrip = { tripId: string; rowRefs: OutboxRowRef[] };

/** Groups the due rows by trip, because separate transactions would contend for its document. */
async function* iterateDueTrips({
  firestore,
  getCurrentTime,
}: Dependencies): AsyncGenerator<DueTrip> {
  const now = await getCurrentTime();
  const query = getOutboxRef(firestore).where("nextAttemptAt", "<=", now).orderBy("nextAttemptAt");
  for await (const page of iteratePages(query)) {
    const dueRows = page.filter((row) => isRowDue(row.data(), now));
    for (const [tripId, rows] of groupBy(dueRows, (row) => row.data().tripId)) {
      yield { tripId, rowRefs: rows.map(({ ref }) => ref) };
    }
  }
}

async function deliverTripTexts(
  dependencies: Dependencies,
  gateway: SmsGateway,
  { tripId, rowRefs }: DueTrip,
): Promise<void> {
  try {
    const leasedTexts = await leaseDueTexts(dependencies, tripId, rowRefs);
    if (leasedTexts.length === 0) return;
    const attempts = await pMap(leasedTexts, async (leasedText) => ({
      ...leasedText,
      outcome: await gateway.sendText(leasedText.mobile, leasedText.text),
    }));
    await recordSendOutcomes(dependencies, tripId, attempts);
  } catch (error) {
    logger.error(`Failed to deliver the texts of trip ${tripId}`, error);
  }
}

/** Makes one attempt at each due outbox row. */
export async function deliverDueTexts(dependencies: Dependencies): Promise<void> {
  const gateway = createSmsGateway(dependencies.getSmsGatewaySettings(), MAX_CONNECTION_COUNT);
  try {
    await pMap(
      iterateDueTrips(dependencies),
      (dueTrip) => deliverTripTexts(dependencies, gateway, dueTrip),
      { concurrency: CONCURRENT_TRIP_COUNT },
    );
  } finally {
    gateway.close();
  }
}
