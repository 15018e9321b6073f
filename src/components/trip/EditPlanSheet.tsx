import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import { LIMITS } from "../../../domain/limits";
import { getEtaError } from "../../../domain/plan/etaError";
import type { TripEdit } from "../../../domain/trip/planChange";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { useNow } from "../../hooks/common/useNow";
import { ETA_EXTENSIONS, usePlanEdits } from "../../hooks/trip/usePlanEdits";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { DateTimeField } from "../common/DateTimeField";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";
import { ModalSheet } from "../common/ModalSheet";
import { Stepper } from "../common/Stepper";

type Props = { trip: SailPlanTrip; onClose(): void };

export function EditPlanSheet({ trip, onClose }: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const { saveEdit, extendEta } = usePlanEdits();
  // Only the fields that the skipper touched, so that saving one never rewrites another.
  const [edit, setEdit] = useState<TripEdit>({});
  const { etaAt, personsOnBoard } = { ...trip, ...edit };
  const etaError = edit.etaAt === undefined ? null : getEtaError(edit.etaAt, now);
  const destination = trip.destination.name ?? formatDegreesMinutes(trip.destination);
  const hasChanges = etaAt !== trip.etaAt || personsOnBoard !== trip.personsOnBoard;

  return (
    <ModalSheet title="Edit plan" onClose={onClose}>
      <View style={styles.field}>
        <AppText variant="secondaryStrong">Need more time?</AppText>
        <View style={styles.extensions}>
          {Object.values(ETA_EXTENSIONS).map(({ label, extensionMs }) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              onPress={() => extendEta(trip, extensionMs, edit)}
              style={styles.extension}
            />
          ))}
        </View>
      </View>
      <DateTimeField
        label="ETA"
        value={etaAt}
        error={etaError ?? undefined}
        onChange={(value) => setEdit({ ...edit, etaAt: value })}
      />
      <ListCard>
        <ListRow
          title="Persons on board"
          trailing={
            <Stepper
              label="persons on board"
              value={personsOnBoard}
              {...LIMITS.personsOnBoard}
              onChange={(value) => setEdit({ ...edit, personsOnBoard: value })}
            />
          }
        />
        <ListRow
          title="Destination"
          subtitle={hasChanges ? `${destination} · save first to change it` : destination}
          onPress={hasChanges ? undefined : () => navigation.navigate("ChangeDestination")}
        />
      </ListCard>
      <Button
        label="Save changes"
        isDisabled={!hasChanges || etaError !== null}
        onPress={() => saveEdit(edit)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  extensions: { flexDirection: "row", gap: spacing.sm },
  extension: { flex: 1 },
});
