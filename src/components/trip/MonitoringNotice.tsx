import { AlertDeliveryList } from "./AlertDeliveryList";
import { describeMonitoringStatus } from "./describeMonitoringStatus";
import { useNow } from "../../hooks/common/useNow";
import { useContactText } from "../../hooks/trip/useContactText";
import { useRejectionActions } from "../../hooks/trip/useRejectionActions";
import { useServices } from "../../store/ServicesContext";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { Notice } from "../common/Notice";

type Props = { trackedTrip: TrackedTrip };

const UNSENT_KINDS = ["registrationPending", "changePending", "endPending"];

/** Says whether anyone will be alerted for the trip, and offers what the skipper can do about it. */
export function MonitoringNotice({ trackedTrip }: Props) {
  const { trip, status } = trackedTrip;
  const { tracker } = useServices();
  const now = useNow();
  const { openComposer } = useContactText(trip);
  const rejectionActions = useRejectionActions(trackedTrip);
  const { contactText, ...description } = describeMonitoringStatus(trackedTrip, now);
  const textActions = contactText
    ? [{ label: "Text your contacts", onPress: () => openComposer(contactText) }]
    : [];
  const isUnsent = UNSENT_KINDS.includes(status.kind) || contactText === "unsentEta";
  const retryActions = isUnsent ? [{ label: "Try again", onPress: tracker.syncNow }] : [];

  return (
    <Notice {...description} actions={[...rejectionActions, ...textActions, ...retryActions]}>
      {status.kind === "overdue" && status.deliveries && (
        <AlertDeliveryList deliveries={status.deliveries} />
      )}
    </Notice>
  );
}
