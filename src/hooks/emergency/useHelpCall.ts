import { useMutation } from "@tanstack/react-query";

import { useDialler } from "./useDialler";
import { buildEmergencyText } from "../../../domain/messages/emergencyText";
import type { Fix } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import { useServices } from "../../store/ServicesContext";
import { useAccount } from "../account/useAccount";
import { useSession } from "../common/useSession";
import { useTrackerState } from "../common/useTrackerState";
import { useContacts } from "../trip/useContacts";

const MAX_REUSED_FIX_AGE_MS = 15 * SECOND_MS;

/** The mutation opens the composer, then dials its phone number whatever the composer's result. */
export function useHelpCall(displayedFix: Fix | null) {
  const { clock, haptics, sms, tracker } = useServices();
  const { profile } = useAccount();
  const { user } = useSession();
  const trip = useTrackerState((state) => state.activeTrip?.trip ?? null);
  const contacts = useContacts(trip);
  const dialNumber = useDialler();

  async function getFix(): Promise<Fix | null> {
    if (displayedFix && clock.now() - displayedFix.recordedAt <= MAX_REUSED_FIX_AGE_MS)
      return displayedFix;
    return (await tracker.getBestFix()) ?? displayedFix;
  }

  async function textThenDial(phoneNumber: string) {
    try {
      haptics.playFeedback("warning");
      const text = buildEmergencyText({
        name: profile?.name ?? user?.email ?? "this phone",
        vesselName: trip?.mode === "sailPlan" ? trip.vessel.name : null,
        fix: await getFix(),
        now: clock.now(),
      });
      const phoneNumbers = contacts.map(({ mobile }) => mobile);
      return await sms.openComposer(phoneNumbers, text);
    } finally {
      await dialNumber(phoneNumber);
    }
  }

  return useMutation({ mutationFn: textThenDial, gcTime: 0 });
}
