import type { PhoneStore } from "./phoneState";
import type { Fix } from "../../domain/track/fix";
import type { LocationAccess, LocationService } from "../../src/services/locationTypes";
import type { ClockService } from "../../src/services/types";

export function createSimulatedLocation(store: PhoneStore, clock: ClockService) {
  let fixHandler: ((fixes: Fix[]) => Promise<void>) | null = null;

  function isAvailable(): boolean {
    const { permission, isEnabled } = store.getState().locationAccess;
    return isEnabled && (permission === "always" || permission === "whileInUse");
  }

  function readFix(): Fix | null {
    const { position, locationAccess } = store.getState();
    if (!position || !isAvailable()) return null;
    return {
      ...position,
      accuracyM: locationAccess.isPrecise ? position.accuracyM : 3000,
      recordedAt: clock.now(),
    };
  }

  function changePermission(
    from: LocationAccess["permission"],
    to: LocationAccess["permission"],
  ): void {
    const { locationAccess } = store.getState();
    if (locationAccess.permission === from)
      store.setState({ locationAccess: { ...locationAccess, permission: to } });
  }

  const service: LocationService = {
    getAccess: async () => store.getState().locationAccess,
    async requestWhileInUsePermission() {
      changePermission(
        "undetermined",
        store.getState().permissionAnswer === "denied" ? "denied" : "whileInUse",
      );
    },
    async requestAlwaysPermission() {
      if (store.getState().permissionAnswer === "always") changePermission("whileInUse", "always");
    },
    async getCurrentFix() {
      if (!isAvailable()) throw new Error("Location is denied or switched off");
      return readFix() ?? new Promise<Fix>(() => {});
    },
    getLastKnownFix: async () => readFix(),
    startUpdates: async (locationUpdates) => store.setState({ locationUpdates }),
    stopUpdates: async () => store.setState({ locationUpdates: null }),
    setFixHandler(handler) {
      fixHandler = handler;
    },
  };

  /** Runs the location task, if it is started, with `fixes` or else the current position. */
  async function deliverFixes(fixes = [readFix()].filter((fix) => fix !== null)): Promise<void> {
    if (store.getState().locationUpdates && fixes.length > 0) await fixHandler?.(fixes);
  }

  return { service, deliverFixes };
}
