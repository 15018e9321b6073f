import * as z from "zod";

import type { ApiClient } from "../client";

export async function deleteTrip(api: ApiClient, tripId: string): Promise<void> {
  await api.post("deleteTrip", { tripId }, z.object({}));
}
