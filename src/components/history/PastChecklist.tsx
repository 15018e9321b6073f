import { StyleSheet, View } from "react-native";

import type { TripDetail } from "../../../domain/history/pastTrip";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

type Props = Pick<TripDetail, "checklist">;

export function PastChecklist({ checklist }: Props) {
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="section">
        Checklist
      </AppText>
      {checklist.map(({ id, text, isChecked }) => (
        <View
          key={id}
          accessible
          aria-label={`${text}, ${isChecked ? "ticked" : "not ticked"}`}
          style={styles.item}
        >
          <Icon
            name={isChecked ? "checkmark-circle" : "ellipse-outline"}
            color={isChecked ? "success" : "textMuted"}
          />
          <AppText color={isChecked ? "text" : "textMuted"} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
