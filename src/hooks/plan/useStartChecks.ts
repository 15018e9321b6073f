import { useActiveTripGuard } from "./useActiveTripGuard";
import { useLocationPermission } from "./useLocationPermission";
import { describeErrorCode } from "../../../api/describeError";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";
import type { TripStart } from "../../tracking/trackerTypes";
import { useAccount } from "../account/useAccount";

const BATTERY_WARNING =
  "GPS keeps running in the background, which drains the battery. Set off fully charged and take a power bank. A longer interval uses less.";

const OPTIMISATION_ADVICE =
  "Battery optimisation can also stop tracking. In Settings, set Shoreward’s battery use to Unrestricted.";

/** The conditions, permissions and warnings that precede a trip. */
export function useStartChecks() {
  const { battery, dialogs, notifications } = useServices();
  const { preferences } = useUserStores();
  const { profile, contacts } = useAccount();
  const ensureNoActiveTrip = useActiveTripGuard();
  const { prompt, ensureLocationAccess, offerAlwaysPermission } = useLocationPermission();

  async function ensureRegistration(): Promise<boolean> {
    if (profile?.registrationComplete && contacts.length > 0) return true;
    await dialogs.showMessage("Not ready to start", describeErrorCode("registrationIncomplete"));
    return false;
  }

  async function showBatteryWarning(): Promise<void> {
    const isOptimised = await battery.isOptimisationEnabled();
    await dialogs.showMessage(
      "Tracking uses battery",
      isOptimised ? `${BATTERY_WARNING}\n\n${OPTIMISATION_ADVICE}` : BATTERY_WARNING,
    );
    preferences.setState({ hasSeenBatteryWarning: true });
  }

  async function confirmNotifications(mode: TripStart["mode"]): Promise<boolean> {
    // Track-only has no reminders, but Android's tracking notification needs the permission too.
    if ((await notifications.requestPermission()) || mode === "trackOnly") return true;
    return dialogs.askConfirmation({
      title: "Notifications are off",
      message:
        "You won’t be reminded to end or extend your trip before your contacts are texted. You can turn notifications on in Settings.",
      confirmLabel: "Start anyway",
    });
  }

  /** Resolves to true if the trip may start. The user has seen the reason for a false. */
  async function runStartChecks(mode: TripStart["mode"]): Promise<boolean> {
    const canStart =
      (await ensureNoActiveTrip()) &&
      (await ensureRegistration()) &&
      (await ensureLocationAccess());
    if (!canStart) return false;

    const isFirstStart = !preferences.getState().hasSeenBatteryWarning;
    if (isFirstStart) {
      await offerAlwaysPermission();
      await showBatteryWarning();
    }
    return confirmNotifications(mode);
  }

  return { prompt, runStartChecks };
}
