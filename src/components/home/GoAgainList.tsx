import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../domain/format/duration";
import { formatMeasurement } from "../../../domain/format/words";
import { calculateRouteNm } from "../../../domain/plan/draftRoute";
import { formatRouteTitle } from "../../../domain/trip/sailPlan";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { useRecentPlans } from "../../hooks/history/useRecentPlans";
import { spacing } from "../../theme/metrics";
import { ACTIVITY_ICONS } from "../common/activityIcons";
import { AppText } from "../common/AppText";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { onSelect(pastTrip: SailPlanTrip): void };

const MAX_ROW_COUNT = 3;

function describePastPlan(trip: SailPlanTrip): string {
  const distanceText = `${formatMeasurement(calculateRouteNm(trip))} nm`;
  return `${trip.vessel.name} · ${distanceText} · ${formatDuration(trip.etaAt - trip.departureAt)}`;
}

/** Renders nothing until there is a past sail plan. */
export function GoAgainList({ onSelect }: Props) {
  const pastTrips = useRecentPlans().slice(0, MAX_ROW_COUNT);
  if (pastTrips.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        Go again
      </AppText>
      <ListCard>
        {pastTrips.map((trip) => (
          <ListRow
            key={trip.id}
            icon={ACTIVITY_ICONS[trip.activity]}
            title={formatRouteTitle(trip)}
            subtitle={describePastPlan(trip)}
            onPress={() => onSelect(trip)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs, gap: spacing.md } });
