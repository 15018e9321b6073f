import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { buildGpxFile } from "../../../domain/history/gpxFile";
import type { Fix } from "../../../domain/track/fix";
import type { Trip } from "../../../domain/trip/trip";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useDeleteTrip } from "../../hooks/history/useDeleteTrip";
import { useServices } from "../../store/ServicesContext";
import { spacing } from "../../theme/metrics";
import { IconButton } from "../common/IconButton";

type Props = { trip: Trip; fixes: readonly Fix[] };

export function TripToolbar({ trip, fixes }: Props) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const runAction = useGuardedAction();
  // The previous screen can be the deleted trip's summary.
  const { confirmDelete, isDeleting } = useDeleteTrip(trip.id, () =>
    navigation.dispatch(StackActions.popToTop()),
  );

  function handleExport() {
    void runAction("Couldn’t export the track", () => sharing.shareFile(buildGpxFile(trip, fixes)));
  }

  return (
    <View style={styles.actions}>
      {fixes.length > 0 && (
        <IconButton icon="share-outline" label="Export as GPX" onPress={handleExport} />
      )}
      <IconButton
        icon="trash-outline"
        label="Delete trip"
        onPress={confirmDelete}
        isDisabled={isDeleting}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", gap: spacing.md } });
