import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { VESSEL_TYPE_LABELS } from "../../../domain/account/vessel";
import type { VesselForm } from "../../hooks/profile/useVesselEditor";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { ChipGroup } from "../common/ChipGroup";
import { FieldMessage } from "../common/FieldMessage";
import { FormTextField } from "../common/FormTextField";
import { getNextKeyProps, NAME_INPUT_PROPS } from "../common/inputProps";

type Props = { form: VesselForm };

const TYPE_OPTIONS = Object.entries(VESSEL_TYPE_LABELS).map(([value, label]) => ({ value, label }));

export function VesselDescriptionFields({ form: { control, setFocus } }: Props) {
  const { field: typeField, fieldState: typeState } = useController({ control, name: "type" });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Vessel name"
        autoComplete="off"
        {...NAME_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("lengthM"))}
      />
      <View style={styles.type}>
        <AppText aria-hidden variant="secondaryStrong">
          Type
        </AppText>
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <FieldMessage error={typeState.error?.message} />
      </View>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="lengthM"
            label="Length in metres"
            unit="m"
            inputMode="decimal"
            {...getNextKeyProps(() => setFocus("hullColour"))}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="hullColour"
            label="Hull colour"
            {...getNextKeyProps(() => setFocus("sailNumber"))}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  type: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
