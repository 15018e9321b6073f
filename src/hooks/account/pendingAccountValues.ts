import type * as z from "zod";

import { saveProfileRequestSchema } from "../../../domain/account/requests";
import { phoneNumberSchema } from "../../../domain/primitives";
import type { StorageService } from "../../services/types";
import { getUserKey } from "../../session/storageKeys";

/** A value that stays on the phone until `syncAccount` has sent it. */
function createPendingValue<Value>(storage: StorageService, key: string, schema: z.ZodType<Value>) {
  return {
    read: async () => schema.safeParse(JSON.parse((await storage.getItem(key)) ?? "null")).data,
    write: (value: Value) => storage.setItem(key, JSON.stringify(value)),
    clear: () => storage.removeItem(key),
  };
}

/** Keyed by email address, because it is written before the login and its user id exist. */
export function getPendingProfile(storage: StorageService, email: string) {
  return createPendingValue(storage, getUserKey(email, "pendingProfile"), saveProfileRequestSchema);
}

export function getPendingAssistanceNumber(storage: StorageService, userId: string) {
  return createPendingValue(
    storage,
    getUserKey(userId, "pendingAssistanceNumber"),
    phoneNumberSchema,
  );
}
