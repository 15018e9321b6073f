import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { checklistItemFormSchema } from "../../../domain/account/forms/checklistItemForm";
import { spacing } from "../../theme/metrics";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { getDoneKeyProps } from "../common/inputProps";
import { ModalSheet } from "../common/ModalSheet";

type Props = {
  text: string;
  index: number;
  itemCount: number;
  onMove(offset: number): void;
  onRename(text: string): void;
  onClose(): void;
};

export function ChecklistItemSheet({ text, index, itemCount, onMove, onRename, onClose }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checklistItemFormSchema),
    defaultValues: { text },
  });
  const handleDone = handleSubmit((values) => {
    onRename(values.text);
    onClose();
  });

  return (
    <ModalSheet title={`Item ${index + 1} of ${itemCount}`} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        label="What to check"
        {...getDoneKeyProps(handleDone)}
      />
      <View style={styles.moves}>
        <Button
          variant="secondary"
          icon="arrow-up"
          label="Move up"
          isDisabled={index === 0}
          onPress={() => onMove(-1)}
          style={styles.move}
        />
        <Button
          variant="secondary"
          icon="arrow-down"
          label="Move down"
          isDisabled={index === itemCount - 1}
          onPress={() => onMove(1)}
          style={styles.move}
        />
      </View>
      <Button label="Done" onPress={handleDone} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  move: { flexGrow: 1 },
});
