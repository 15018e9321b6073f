import { AlertDeliveryList } from "./AlertDeliveryList";
import { describeMonitoringStatus } from "./describeMonitoringStatus";
import { useNow } from "../../hooks/common/useNow";
import { useContactText } from "../../hooks/trip/useContactText";
import { useRejectionActions } from "../../hooks/trip/useRejectionActions";
import { useServices } from "../../store/ServicesContext";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { Notice } from "../common/Notice";

type Props = { trackedTrip: TrackedTrip };

const PENDING_CHANGE_KINDS = ["registrationPending", "changePending"];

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
  // With reports pending, Active Trip has its own "Send now".
  const canSend =
    status.kind === "endPending" ||
    (PENDING_CHANGE_KINDS.includes(status.kind) && trackedTrip.pendingReportCount === 0);
  const sendActions = canSend ? [{ label: "Send now", onPress: tracker.syncNow }] : [];

  return (
    <Notice {...description} actions={[...rejectionActions, ...textActions, ...sendActions]}>
      {status.kind === "overdue" && status.deliveries && (
        <AlertDeliveryList deliveries={status.deliveries} />
      )}
    </Notice>
  );
}
