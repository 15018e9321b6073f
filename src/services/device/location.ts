import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import type { LocationService } from "../locationTypes";
import type { CrashReportService } from "../types";
import { buildTaskOptions, toFix, toLocationAccess } from "./locationMapping";

const TASK_NAME = "shoreward-location";

export function createLocationService(crashReports: CrashReportService): LocationService {
  return {
    async getAccess() {
      const [foreground, background, isEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return toLocationAccess(foreground, background, isEnabled);
    },
    async requestWhileInUsePermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestAlwaysPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    async getCurrentFix() {
      return toFix(
        await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
      );
    },
    async getLastKnownFix() {
      const location = await Location.getLastKnownPositionAsync();
      return location && toFix(location);
    },
    startUpdates: (options) =>
      Location.startLocationUpdatesAsync(TASK_NAME, buildTaskOptions(options)),
    async stopUpdates() {
      // Stopping a task that is not registered rejects.
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
    setFixHandler(handler) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        TASK_NAME,
        async ({ data, error }) => {
          if (error)
            crashReports.captureError(
              new Error(`Location task error ${error.code}: ${error.message}`),
            );
          // An error event has no fixes, but it is still a chance to send what is pending.
          await handler(error ? [] : data.locations.map(toFix));
        },
      );
    },
  };
}
