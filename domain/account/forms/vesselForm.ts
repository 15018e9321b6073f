import * as z from "zod";

import { createRequiredTextField, createTextField } from "./textFields";
import { normaliseNumericText } from "../../input/normaliseText";
import { parseDecimal } from "../../input/parseDecimal";
import { LIMITS } from "../../limits";
import {
  MAX_HULL_COLOUR_LENGTH,
  MAX_SAIL_NUMBER_LENGTH,
  type Vessel,
  vesselSchema,
  vesselTypeSchema,
} from "../vessel";

const { shape } = vesselSchema;
const { min, max } = LIMITS.vesselLengthM;
const LENGTH_RANGE_TEXT = `Enter a length from ${min} to ${max} metres.`;

const lengthField = z
  .string()
  .trim()
  .transform((text) => parseDecimal(text.replace(/m(etres?|eters?)?$/i, "")))
  .pipe(
    z
      .number("Enter the length in metres, such as 7.5.")
      .min(min, LENGTH_RANGE_TEXT)
      .max(max, LENGTH_RANGE_TEXT),
  );

/** Drops separators and raises the case before `schema` checks the text. Blank text gives null. */
function createIdentifierField(schema: z.ZodType, message: string) {
  return z
    .string()
    .transform(
      (text) =>
        normaliseNumericText(text)
          .replace(/[\s.\p{Pd}]/gu, "")
          .toUpperCase() || null,
    )
    .refine((identifier) => schema.safeParse(identifier).success, message);
}

/** The output is a SaveVesselRequest. */
export const vesselFormSchema = z.object({
  id: shape.id,
  name: createRequiredTextField(
    LIMITS.vesselNameLength,
    "Enter a name, such as Tern or Red kayak.",
  ),
  // The type has no default, because a wrong one would be read out to the rescue services.
  type: z.string().pipe(z.enum(vesselTypeSchema.options, "Choose the type of vessel.")),
  lengthM: lengthField,
  hullColour: createRequiredTextField(MAX_HULL_COLOUR_LENGTH, "Enter the colour of the hull."),
  sailNumber: createTextField(MAX_SAIL_NUMBER_LENGTH).transform((text) => text || null),
  callSign: createIdentifierField(shape.callSign, "A call sign has 3 to 10 letters and digits."),
  mmsi: createIdentifierField(shape.mmsi, "An MMSI has exactly 9 digits."),
  beaconHexId: createIdentifierField(
    shape.beaconHexId,
    "A beacon ID has 15 characters, using only 0 to 9 and A to F.",
  ),
});

export type VesselFormValues = z.input<typeof vesselFormSchema>;

/** `newId` identifies a new vessel, so that a repeated save cannot add it twice. */
export function toVesselFormValues(vessel: Vessel | undefined, newId: string): VesselFormValues {
  return {
    id: vessel?.id ?? newId,
    name: vessel?.name ?? "",
    type: vessel?.type ?? "",
    lengthM: vessel?.lengthM.toString() ?? "",
    hullColour: vessel?.hullColour ?? "",
    sailNumber: vessel?.sailNumber ?? "",
    callSign: vessel?.callSign ?? "",
    mmsi: vessel?.mmsi ?? "",
    beaconHexId: vessel?.beaconHexId ?? "",
  };
}
