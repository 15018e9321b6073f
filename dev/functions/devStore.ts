import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";

import type { LogEntry } from "../logEntry";

// Each function runs in its own process, so the clock and the log live in Firestore.

export function getClockRef(firestore: Firestore) {
  return firestore.doc("dev/clock") as DocumentReference<{ offsetMs: number }>;
}

export function getLogRef(firestore: Firestore) {
  return firestore.collection("devLog") as CollectionReference<LogEntry>;
}

export async function readClockOffsetMs(firestore: Firestore): Promise<number> {
  const snapshot = await getClockRef(firestore).get();
  return snapshot.data()?.offsetMs ?? 0;
}

export async function appendLogEntry(
  firestore: Firestore,
  entry: Omit<LogEntry, "loggedAt">,
): Promise<void> {
  await getLogRef(firestore).add({ ...entry, loggedAt: Date.now() });
}
