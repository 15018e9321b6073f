import * as logger from "firebase-functions/logger";
import pMap from "p-map";

import { formatFirstNames } from "../../../domain/format/words";
import type { PushMessage } from "../../../domain/push";
import { SECOND_MS } from "../../../domain/units";
import type { Dependencies } from "../dependencies";
import type { SailPlanTripDocument } from "../trips/tripDocument";

const CONCURRENT_PUSH_COUNT = 10;
const TIMEOUT_MS = 45 * SECOND_MS;

function buildOverduePush({ id, etaAt, recipients }: SailPlanTripDocument): PushMessage {
  return {
    id: `overdue-${id}-${etaAt}`,
    tripId: id,
    title: "You’re overdue",
    body: `Shoreward is texting ${formatFirstNames(recipients)}. If you’re safe, extend your ETA or end the trip.`,
  };
}

/** Never rejects. A lost push is not retried, since the phone's next sync shows the status. */
export async function sendOverduePushes(
  push: Dependencies["push"],
  trips: SailPlanTripDocument[],
): Promise<void> {
  try {
    await pMap(trips, (trip) => push.send(trip.userId, buildOverduePush(trip)), {
      concurrency: CONCURRENT_PUSH_COUNT,
      stopOnError: false,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  } catch (error) {
    logger.warn("Failed to send an overdue push", error);
  }
}
