// The emulator ignores indexes, so a missing declaration would fail only after deployment.
import { fieldOverrides, indexes } from "../../firestore.indexes.json";

it.each([
  ["the overdue check", ["status ASCENDING", "etaAt ASCENDING"]],
  ["the trip history", ["userId ASCENDING", "status ASCENDING", "startedAt DESCENDING"]],
])("declares the composite index of %s", (_query, expectedFields) => {
  const tripIndexes = indexes
    .filter(({ collectionGroup }) => collectionGroup === "trips")
    .map(({ fields }) => fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`));

  expect(tripIndexes).toContainEqual(expectedFields);
});

it.each([
  ["reportChunks", "values"],
  ["reportChunks", "arrivalCounts"],
  ["trips", "latestFix"],
  ["trips", "reportCount"],
  ["trips", "batteryPercent"],
])("exempts %s.%s, which each upload writes, from indexing", (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
});
