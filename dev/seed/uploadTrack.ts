import type { ApiClient } from "../../api/client";
import { postReports } from "../../api/trips/postReports";
import { LIMITS } from "../../domain/limits";
import type { Fix } from "../../domain/track/fix";
import { encodeReport } from "../../domain/track/reportCodec";

export async function uploadTrack(api: ApiClient, tripId: string, fixes: Fix[]): Promise<void> {
  for (let start = 0; start < fixes.length; start += LIMITS.reportsPerRequest) {
    const reports = fixes.slice(start, start + LIMITS.reportsPerRequest).map(encodeReport);
    await postReports(api, { tripId, reports, batteryPercent: null });
  }
}
