import * as z from "zod";

import { latLngSchema } from "../../../domain/geo/latLng";
import { idSchema, instantSchema } from "../../../domain/primitives";
import { fixSchema } from "../../../domain/track/fix";
import { tripEditSchema } from "../../../domain/trip/planChange";
import { tripSchema } from "../../../domain/trip/trip";

const rejectionSchema = z.object({
  request: z.enum(["registration", "end", "edit", "flagAlpha", "reports"]),
  code: z.string(),
});

/** Reports from `sentCount` up to `recordedCount` are pending. */
const queueIndexSchema = z.object({
  recordedCount: z.int().min(0),
  sentCount: z.int().min(0),
  /** Added to each stored `recordedAt`, so that a clock correction rewrites no chunk. */
  timeShiftMs: z.int(),
});
export type QueueIndex = z.infer<typeof queueIndexSchema>;

const routeProgressSchema = z.object({
  hasReachedWaypoint: z.boolean(),
  closestToWaypoint: latLngSchema.nullable(),
  /** The destination that `arrival` refers to. */
  destination: latLngSchema.nullable(),
  arrival: z.enum(["notDeparted", "underWay", "arrived"]),
});
export type RouteProgress = z.infer<typeof routeProgressSchema>;

const localTripSchema = z.object({
  /** The server's last acknowledged copy if `isRegistered`, and otherwise the trip as started. */
  base: tripSchema,
  isRegistered: z.boolean(),
  checkedItemIds: z.array(idSchema),
  /** The clock offset that dated the trip, until the server has confirmed or corrected it. */
  unverifiedClockOffsetMs: z.int().nullable(),
  /** Oldest first. Each field is in at most one edit. */
  pendingEdits: z.array(z.object({ edit: tripEditSchema, changedAt: instantSchema })),
  pendingFlagAlpha: z.object({ flagAlpha: z.boolean(), changedAt: instantSchema }).nullable(),
  pendingEndedAt: instantSchema.nullable(),
  lastChangedAt: instantSchema,
  /** At most one for each kind of request. */
  rejections: z.array(rejectionSchema),
  /** When the server last answered about this trip. Null makes a refresh due. */
  lastResponseAt: z.int().nullable(),
  /** When an upload last emptied the queue. Null makes an upload due. */
  lastUploadAt: z.int().nullable(),
  queue: queueIndexSchema,
  latestFix: fixSchema.nullable(),
  nextFixAt: z.int().nullable(),
  progress: routeProgressSchema,
});
export type LocalTrip = z.infer<typeof localTripSchema>;

const backoffSchema = z.object({
  failureCount: z.int().min(1),
  failedAt: z.int(),
  nextAttemptAt: z.int(),
});
export type Backoff = z.infer<typeof backoffSchema>;

/** A reminder that has been handed to the OS. */
const issuedReminderSchema = z.object({
  id: z.string(),
  dueAt: z.int().nullable(),
  body: z.string(),
  isShown: z.boolean(),
});
export type IssuedReminder = z.infer<typeof issuedReminderSchema>;

/** One account's tracking state. Its size does not depend on the number of fixes. */
export const storedStateSchema = z.object({
  formatVersion: z.literal(1),
  /** Oldest first. At most one has not ended. */
  trips: z.array(localTripSchema),
  remoteTrip: tripSchema.nullable(),
  isRemoteCheckDue: z.boolean(),
  backoff: backoffSchema.nullable(),
  issuedReminders: z.array(issuedReminderSchema),
  shownPushIds: z.array(z.string()),
});
export type StoredState = z.infer<typeof storedStateSchema>;

export const EMPTY_STATE: StoredState = {
  formatVersion: 1,
  trips: [],
  remoteTrip: null,
  isRemoteCheckDue: false,
  backoff: null,
  issuedReminders: [],
  shownPushIds: [],
};
