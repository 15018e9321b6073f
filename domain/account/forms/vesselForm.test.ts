import { randomUUID } from "node:crypto";

import { toVesselFormValues, vesselFormSchema } from "./vesselForm";
import { saveVesselRequestSchema } from "../requests";

const VALUES = {
  ...toVesselFormValues(undefined, randomUUID()),
  name: "Tern",
  type: "sailingBoat",
  lengthM: "7.5",
  hullColour: "White",
};

it.each([
  ["lengthM", "7,5", 7.5],
  ["lengthM", "7.5 m", 7.5],
  ["mmsi", "235 099 999", "235099999"],
  ["mmsi", "  ", null],
  ["callSign", "mxab 7", "MXAB7"],
  ["beaconHexId", "1d0e4 1faf8-ffbff", "1D0E41FAF8FFBFF"],
  ["name", " 海  燕 ", "海 燕"],
])("reads %s %j as %j", (field, text, expected) => {
  expect(vesselFormSchema.parse({ ...VALUES, [field]: text })[field]).toBe(expected);
});

it.each([
  ["lengthM", "24 ft", /in metres/],
  ["lengthM", "61", /from 1 to 60/],
  ["mmsi", "23509999", /9 digits/],
  ["beaconHexId", "1DOE41FAF8FFBFF", /A to F/],
  ["name", "x".repeat(41), /40 characters/],
  ["type", "", /Choose the type/],
])("rejects %s %j with a message that names the cause", (field, text, expectedMessage) => {
  const { error } = vesselFormSchema.safeParse({ ...VALUES, [field]: text });

  expect(error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(expectedMessage) },
  ]);
});

it("produces a request that the server's schema accepts", () => {
  const request = vesselFormSchema.parse(VALUES);

  expect(saveVesselRequestSchema.parse(request)).toEqual(request);
});
