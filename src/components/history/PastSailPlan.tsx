import { View } from "react-native";

import { formatLogTime } from "../../../domain/history/tripLog";
import { ACTIVITY_LABELS, formatRouteTitle } from "../../../domain/trip/sailPlan";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { ACTIVITY_ICONS } from "../common/activityIcons";
import { AppText } from "../common/AppText";
import { ListRow } from "../common/ListRow";

type Props = { trip: SailPlanTrip };

export function PastSailPlan({ trip }: Props) {
  return (
    <View>
      <AppText role="heading" variant="section">
        Sail plan
      </AppText>
      <ListRow
        icon="map"
        title={formatRouteTitle(trip)}
        subtitle={`Due at ${formatLogTime(trip.etaAt, trip.startedAt)}`}
      />
      <ListRow
        icon={ACTIVITY_ICONS[trip.activity]}
        title={trip.vessel.name}
        subtitle={`${ACTIVITY_LABELS[trip.activity]} · ${trip.personsOnBoard} on board`}
      />
      {trip.note ? <ListRow icon="document-text" title="Note" subtitle={trip.note} /> : null}
    </View>
  );
}
