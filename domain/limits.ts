/** Limits that the forms and the server both enforce. */
export const LIMITS = {
  requestBodyBytes: 256 * 1024,
  reportsPerRequest: 500,
  etaDaysAhead: 30,
  vessels: 20,
  contacts: 3,
  checklistItems: 50,
  checklistItemLength: 80,
  nameLength: 60,
  vesselNameLength: 40,
  noteLength: 300,
  overdueAlertsPerDay: 10,
  personsOnBoard: { min: 1, max: 99 },
  speedKn: { min: 0.5, max: 60 },
  vesselLengthM: { min: 1, max: 60 },
} as const;
