import * as z from "zod";

import { idSchema } from "./primitives";

export const pushMessageSchema = z.object({
  id: z.string(),
  tripId: idSchema,
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The app implements `register` and `onMessage`; the server implements `send`. */
export type PushService = {
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  send(userId: string, payload: PushMessage): Promise<void>;
};
