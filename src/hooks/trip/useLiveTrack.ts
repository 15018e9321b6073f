import { useEffect, useState } from "react";

import type { Fix } from "../../../domain/track/fix";
import { simplifyTrack } from "../../../domain/track/simplifyTrack";
import { selectPlausibleFixes } from "../../../domain/track/trackDistance";
import { useServices } from "../../store/ServicesContext";

const MAX_APPENDED_FIX_COUNT = 240;

/**
 * Returns the active trip's track for the map. New fixes are appended in memory; storage is read
 * only on mounting, on foregrounding, and to simplify what has been appended.
 */
export function useLiveTrack(tripId: string): Fix[] {
  const { crashReports, platform, tracker } = useServices();
  const [track, setTrack] = useState<Fix[]>([]);

  useEffect(() => {
    let storedFixes: Fix[] = [];
    let appendedFixes: Fix[] = [];

    function publishTrack() {
      const storedUntil = storedFixes.at(-1)?.recordedAt ?? 0;
      const newFixes = appendedFixes.filter((fix) => fix.recordedAt > storedUntil);
      setTrack([...storedFixes, ...selectPlausibleFixes(newFixes)]);
    }

    function loadTrack() {
      tracker.readTrack(tripId).then((fixes) => {
        const readUntil = fixes.at(-1)?.recordedAt ?? 0;
        storedFixes = simplifyTrack(selectPlausibleFixes(fixes));
        appendedFixes = appendedFixes.filter((fix) => fix.recordedAt > readUntil).slice(-1);
        publishTrack();
      }, crashReports.captureError);
    }

    function appendLatestFix() {
      const fix = tracker.store.getState().activeTrip?.trip.latestFix;
      if (!fix || fix.recordedAt === appendedFixes.at(-1)?.recordedAt) return;
      if (!platform.isInForeground()) return;
      appendedFixes.push(fix);
      publishTrack();
      if (appendedFixes.length % MAX_APPENDED_FIX_COUNT === 0) loadTrack();
    }

    appendLatestFix();
    loadTrack();
    const unsubscribers = [
      tracker.store.subscribe(appendLatestFix),
      platform.onForeground(loadTrack),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [crashReports, platform, tracker, tripId]);

  return track;
}
