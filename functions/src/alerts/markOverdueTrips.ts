import type { Firestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import pMap from "p-map";

import { getAlertCounterRef, readRecentAlertTimes } from "./alertCounter";
import { iteratePages } from "./iteratePages";
import { createSchedule, getOutboxRef, type OutboxRow } from "./outbox";
import { GRACE_PERIOD_MS, isOverdue } from "../../../domain/trip/eta";
import type { AlertDelivery } from "../../../domain/trip/trip";
import { getTripsRef, type SailPlanTripDocument } from "../trips/tripDocument";

const CONCURRENT_TRIP_COUNT = 20;

/** Returns null if the trip was ended, extended or marked after the query found it. */
function markTripOverdue(firestore: Firestore, tripId: string, now: number) {
  return firestore.runTransaction(async (transaction) => {
    const tripRef = getTripsRef(firestore).doc(tripId);
    const trip = (await transaction.get(tripRef)).data();
    if (trip?.mode !== "sailPlan" || trip.status !== "active" || !isOverdue(trip.etaAt, now)) {
      return null;
    }
    const { userId, recipients } = trip;
    const alertTimes = await readRecentAlertTimes({ firestore, userId, now }, transaction);

    const alertDeliveries = recipients.map(({ id, name }): AlertDelivery => ({
      contactId: id,
      name,
      status: "pending",
    }));
    transaction.update(tripRef, {
      status: "overdue",
      wasOverdue: true,
      alertDeliveries,
      pushMessage: null,
    });
    transaction.set(getAlertCounterRef(firestore, userId), { alertTimes: [...alertTimes, now] });
    for (const contact of recipients) {
      const row: OutboxRow = {
        formatVersion: 1,
        userId,
        tripId,
        contact,
        names: { skipperName: trip.skipper.name, vesselName: trip.vessel.name },
        ...createSchedule(now),
      };
      // Merging keeps the lease of an earlier alert's follow-up that is still being sent.
      transaction.set(getOutboxRef(firestore).doc(`${tripId}_${contact.id}`), row, { merge: true });
    }
    return trip;
  });
}

/**
 * Marks each due sail plan and schedules its texts. It never rejects, so that delivery always
 * follows; a trip that fails is still due in the next run.
 */
export async function markOverdueTrips(firestore: Firestore, now: number) {
  // A track-only trip has no `etaAt`, so it is not in this query's index.
  const dueTrips = getTripsRef(firestore)
    .where("status", "==", "active")
    .where("etaAt", "<", now - GRACE_PERIOD_MS)
    .orderBy("etaAt")
    .select("etaAt");
  const markedTrips: SailPlanTripDocument[] = [];
  let failureCount = 0;

  async function markTrip({ id: tripId }: { id: string }): Promise<void> {
    try {
      const trip = await markTripOverdue(firestore, tripId, now);
      if (trip) markedTrips.push(trip);
    } catch (error) {
      failureCount += 1;
      logger.error(`Failed to mark trip ${tripId} overdue`, error);
    }
  }

  try {
    for await (const page of iteratePages(dueTrips)) {
      await pMap(page, markTrip, { concurrency: CONCURRENT_TRIP_COUNT });
    }
  } catch (error) {
    failureCount += 1;
    logger.error("Failed to query the due trips", error);
  }
  return { markedTrips, failureCount };
}
