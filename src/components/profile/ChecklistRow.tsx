import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { sizes, spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";

type Props = { text: string; onEdit(): void; onMove(offset: number): void; onRemove(): void };

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export function ChecklistRow({ text, onEdit, onMove, onRemove }: Props) {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === "moveUp") onMove(-1);
    if (nativeEvent.actionName === "moveDown") onMove(1);
  }

  return (
    <Card style={styles.row}>
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textMuted" />
        </View>
      </Sortable.Handle>
      <Touchable
        aria-label={text}
        accessibilityHint="Edits this item"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onEdit()}
        style={styles.text}
      >
        <AppText>{text}</AppText>
      </Touchable>
      <IconButton
        variant="plain"
        color="textMuted"
        icon="close"
        label={`Remove ${text}`}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs, flexDirection: "row", alignItems: "center" },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  text: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    justifyContent: "center",
  },
});
