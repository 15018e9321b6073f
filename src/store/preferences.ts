import type { IntervalSec } from "../../domain/trip/interval";

/** One account's settings on this phone. */
export type Preferences = {
  lastIntervalSec: IntervalSec;
  hasSeenBatteryWarning: boolean;
  /** Kept here too, so that accepting without a signal holds until the server has recorded it. */
  hasAcceptedDisclaimer: boolean;
  hasRequestedReview: boolean;
};

export const INITIAL_PREFERENCES: Preferences = {
  lastIntervalSec: 300,
  hasSeenBatteryWarning: false,
  hasAcceptedDisclaimer: false,
  hasRequestedReview: false,
};
