import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionTile } from "./ActionTile";
import { FlagAlphaTile } from "./FlagAlphaTile";
import { IntervalSheet } from "./IntervalSheet";
import { buildLiveLinkText } from "../../../domain/messages/contactTexts";
import { formatInterval } from "../../../domain/trip/interval";
import type { Trip } from "../../../domain/trip/trip";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useServices } from "../../store/ServicesContext";
import { spacing } from "../../theme/metrics";
import { Icon } from "../common/Icon";

type Props = { trip: Trip; onEditPlan(): void };

export function TripActions({ trip, onEditPlan }: Props) {
  const { dialogs, functionsUrl, sharing } = useServices();
  const runAction = useGuardedAction();
  const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);
  const interval = formatInterval(trip.intervalSec);

  function handleShare() {
    const text = buildLiveLinkText(trip, functionsUrl);
    return text
      ? runAction("Couldn’t share your link", () => sharing.shareText(text))
      : dialogs.showMessage(
          "No live link yet",
          "You’ll have one as soon as this trip is registered, which needs a data signal.",
        );
  }

  return (
    <View style={styles.actions}>
      {trip.mode === "sailPlan" && (
        <ActionTile
          label="Edit plan"
          icon={<Icon name="create-outline" color="primary" />}
          onPress={onEditPlan}
        />
      )}
      <ActionTile
        label="Share"
        aria-label="Share live link"
        icon={<Icon name="share-outline" color="primary" />}
        onPress={handleShare}
      />
      <ActionTile
        label={interval}
        aria-label={`Reporting interval, ${interval}`}
        icon={<Icon name="timer-outline" color="primary" />}
        onPress={() => setIsIntervalSheetOpen(true)}
      />
      <FlagAlphaTile isRaised={trip.flagAlpha} />
      {isIntervalSheetOpen && (
        <IntervalSheet
          intervalSec={trip.intervalSec}
          onClose={() => setIsIntervalSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
