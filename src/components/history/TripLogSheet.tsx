import { View } from "react-native";

import { PastChecklist } from "./PastChecklist";
import { PastSailPlan } from "./PastSailPlan";
import type { TripDetail } from "../../../domain/history/pastTrip";
import { buildTripLog, type TripLogEntry } from "../../../domain/history/tripLog";
import type { Fix } from "../../../domain/track/fix";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { ModalSheet } from "../common/ModalSheet";

type Props = { detail: TripDetail; fixes: readonly Fix[]; onClose(): void };

const ENTRY_KINDS: Record<TripLogEntry["kind"], { title: string; icon: IconName }> = {
  start: { title: "Started", icon: "boat" },
  etaAt: { title: "ETA changed", icon: "time" },
  personsOnBoard: { title: "Persons on board changed", icon: "people" },
  destination: { title: "Destination changed", icon: "navigate" },
  end: { title: "Ended", icon: "flag" },
};

export function TripLogSheet({ detail, fixes, onClose }: Props) {
  const { trip, checklist, reportCount } = detail;
  return (
    <ModalSheet title="Trip log" onClose={onClose}>
      <View>
        {buildTripLog(detail, fixes).map(({ id, kind, time, description }) => (
          <ListRow
            key={id}
            icon={ENTRY_KINDS[kind].icon}
            title={`${ENTRY_KINDS[kind].title} at ${time}`}
            subtitle={description}
          />
        ))}
      </View>
      {trip.mode === "sailPlan" && <PastSailPlan trip={trip} />}
      {checklist.length > 0 && <PastChecklist checklist={checklist} />}
      {trip.mode === "sailPlan" && reportCount === null && (
        <AppText variant="secondary" color="textMuted">
          Your plan changes and checklist appear here once you have signal again.
        </AppText>
      )}
    </ModalSheet>
  );
}
