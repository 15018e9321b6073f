import type { Dependencies } from "../dependencies";
import { deliverDueTexts } from "./deliverDueTexts";
import { getHeartbeatRef } from "./health";
import { markOverdueTrips } from "./markOverdueTrips";
import { sendOverduePushes } from "./sendOverduePushes";

/** Marks the trips that are overdue, then sends every due text. Runs may overlap. */
export async function checkOverdueTrips(dependencies: Dependencies): Promise<void> {
  const { firestore, push } = dependencies;
  const now = await dependencies.getCurrentTime();

  const { markedTrips, failureCount } = await markOverdueTrips(firestore, now);
  await Promise.all([deliverDueTexts(dependencies), sendOverduePushes(push, markedTrips)]);
  if (failureCount === 0) await getHeartbeatRef(firestore).set({ succeededAt: now });
}
