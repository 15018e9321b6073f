import { readFileSync } from "node:fs";

import { assertFails, initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import firebaseConfig from "../../firebase.dev.json";
import fixture from "../fixtures/firestore.v1.json";

const OWNER_ID = "USER_ID";
const COLLECTION_IDS = [
  "users",
  "trips",
  "reportChunks",
  "planChanges",
  "activeTrips",
  "tripLinks",
  "deletedTrips",
  "outbox",
  "alertCounters",
  "health",
];

let environment;

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-shoreward-rules",
    firestore: {
      ...firebaseConfig.emulators.firestore,
      rules: readFileSync("firestore.rules", "utf8"),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(fixture).map(([path, data]) => firestore.doc(path).set(data)));
  });
});
afterAll(() => environment.cleanup());

describe.each([
  ["an anonymous client", null],
  ["another user", "OTHER_USER_ID"],
  ["the owner", OWNER_ID],
])("%s", (_description, userId) => {
  let firestore;

  beforeAll(() => {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    firestore = context.firestore();
  });

  function getStoredDocumentRef(collectionId) {
    return firestore.doc(
      Object.keys(fixture).find((path) => path.split("/").at(-2) === collectionId),
    );
  }

  it.each(COLLECTION_IDS)("cannot read %s", async (collectionId) => {
    const ref = getStoredDocumentRef(collectionId);

    await assertFails(ref.get());
    await assertFails(ref.parent.get());
    await assertFails(firestore.collectionGroup(collectionId).get());
  });

  it.each(COLLECTION_IDS)("cannot write %s", async (collectionId) => {
    const ref = getStoredDocumentRef(collectionId);

    await assertFails(ref.parent.add({ userId }));
    await assertFails(ref.update({ status: "ended", role: "admin" }));
    await assertFails(ref.delete());
  });
});
