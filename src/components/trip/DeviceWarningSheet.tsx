import { StyleSheet, View } from "react-native";

import type { DeviceWarning, Remedy } from "./deviceWarnings";
import type { Trip } from "../../../domain/trip/trip";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useContactText } from "../../hooks/trip/useContactText";
import { useLocationRemedies } from "../../hooks/trip/useLocationRemedies";
import { useServices } from "../../store/ServicesContext";
import { sizes, spacing } from "../../theme/metrics";
import { Button } from "../common/Button";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";
import { ModalSheet } from "../common/ModalSheet";

type Props = { trip: Trip; warnings: DeviceWarning[]; onChangeInterval(): void; onClose(): void };

export function DeviceWarningSheet({ trip, warnings, onChangeInterval, onClose }: Props) {
  const { tracker } = useServices();
  const locationRemedies = useLocationRemedies();
  const runAction = useGuardedAction();
  const { openComposer } = useContactText(trip);

  const remedyButtons: Record<Remedy, { label: string; onPress(): void }> = {
    ...locationRemedies,
    restartTracking: {
      label: "Restart tracking",
      onPress: () =>
        runAction("Couldn’t restart tracking", tracker.refreshLocationAccess).then(onClose),
    },
    changeInterval: { label: "Choose a longer interval", onPress: onChangeInterval },
    textContacts: { label: "Text your contacts", onPress: () => openComposer("unregisteredPlan") },
  };

  return (
    <ModalSheet title="Needs your attention" onClose={onClose}>
      <ListCard>
        {warnings.map(({ icon, title, message, remedy }) => (
          <View key={icon}>
            <ListRow icon={icon} tone="warning" title={title} subtitle={message} />
            {remedy && (
              <Button variant="secondary" style={styles.remedy} {...remedyButtons[remedy]} />
            )}
          </View>
        ))}
      </ListCard>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  remedy: { minHeight: sizes.touchTarget, marginBottom: spacing.sm },
});
