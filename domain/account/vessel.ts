import * as z from "zod";

import { LIMITS } from "../limits";
import { idSchema, instantSchema } from "../primitives";

export const vesselTypeSchema = z.enum([
  "sailingBoat",
  "motorboat",
  "rib",
  "dinghy",
  "kayak",
  "paddleboard",
  "personalWatercraft",
  "other",
]);
export type VesselType = z.infer<typeof vesselTypeSchema>;

export const VESSEL_TYPE_LABELS: Record<VesselType, string> = {
  sailingBoat: "Sailing boat",
  motorboat: "Motorboat",
  rib: "RIB",
  dinghy: "Dinghy",
  kayak: "Kayak",
  paddleboard: "Paddleboard",
  personalWatercraft: "Personal watercraft",
  other: "Other",
};

export const MAX_HULL_COLOUR_LENGTH = 30;
export const MAX_SAIL_NUMBER_LENGTH = 20;

export const vesselSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(LIMITS.vesselNameLength),
  type: vesselTypeSchema,
  lengthM: z.number().min(LIMITS.vesselLengthM.min).max(LIMITS.vesselLengthM.max),
  hullColour: z.string().trim().min(1).max(MAX_HULL_COLOUR_LENGTH),
  sailNumber: z.string().trim().min(1).max(MAX_SAIL_NUMBER_LENGTH).nullable(),
  callSign: z
    .string()
    .regex(/^[A-Z0-9]{3,10}$/)
    .nullable(),
  mmsi: z
    .string()
    .regex(/^\d{9}$/)
    .nullable(),
  beaconHexId: z
    .string()
    .regex(/^[0-9A-F]{15}$/)
    .nullable(),
  updatedAt: instantSchema,
});
export type Vessel = z.infer<typeof vesselSchema>;

function getVesselNoun(type: VesselType): string {
  if (type === "rib") return "RIB";
  if (type === "other") return "boat";
  return VESSEL_TYPE_LABELS[type].toLowerCase();
}

/** Example: `Sailing boat · 7.5 m · White`. */
export function summariseVessel({ type, lengthM, hullColour }: Vessel): string {
  return `${VESSEL_TYPE_LABELS[type]} · ${lengthM} m · ${hullColour}`;
}

/** Example: `white 7.5 metre sailing boat`. */
export function describeVessel({ hullColour, lengthM, type }: Vessel): string {
  return `${hullColour.toLowerCase()} ${lengthM} metre ${getVesselNoun(type)}`;
}
