import * as z from "zod";

import { latLngSchema } from "../geo/latLng";
import { nameSchema, phoneNumberSchema } from "../primitives";

export const CATEGORIES = ["ports", "vhf", "lifeboat", "diving"] as const;
export type Category = (typeof CATEGORIES)[number];

export const CHANNEL_SEPARATOR = ";";

/** One or more marine VHF channels: `12`, `66A`, `16;12`. */
const channelListSchema = z.string().regex(/^[0-9A-Z]{1,4}(;[0-9A-Z]{1,4})*$/);

export const poiSchema = z.object({
  id: z.string().min(1),
  // A POI can become a plan's destination, so its name has the same limit.
  name: nameSchema,
  ...latLngSchema.shape,
  tags: z.object({
    // A string, not an enum, so that an installed app can parse a type that a later dataset adds.
    type: z.string(),
    /** Channels on which the station can be called. */
    channel: channelListSchema.optional(),
    /** Channels on which the station only transmits safety information. */
    broadcastChannel: channelListSchema.optional(),
    phone: phoneNumberSchema.optional(),
    source: z.string().optional(),
  }),
});
export type Poi = z.infer<typeof poiSchema>;
