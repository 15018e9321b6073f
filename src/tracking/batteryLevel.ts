import type { AccountContext } from "./trackerDependencies";
import { batteryPercentSchema } from "../../domain/trip/trip";

/** Publishes and returns the battery level. An unreadable level is null, and never fails an upload. */
export async function refreshBatteryPercent({
  battery,
  publishState,
}: AccountContext): Promise<number | null> {
  const batteryPercent = await battery
    .getLevelPercent()
    .then(batteryPercentSchema.parse)
    .catch(() => null);
  publishState({ batteryPercent });
  return batteryPercent;
}
