import { TransientError } from "../../../api/errors";
import { useAccountQuery } from "../../hooks/account/useAccount";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { Notice } from "../common/Notice";

/** Appears when the account could not be refreshed, unless an unsent trip's card already says why. */
export function OfflineNotice() {
  const { error } = useAccountQuery();
  const hasUnsentTrip = useTrackerState((state) => state.endedTrips.length > 0);
  if (!(error instanceof TransientError) || hasUnsentTrip) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Can’t reach Shoreward"
      message="You can still start a trip, but nobody will be alerted until there’s a signal to register it."
    />
  );
}
