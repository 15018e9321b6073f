import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ListCard } from "./ListCard";
import { Touchable } from "./Touchable";
import { INTERVALS_SEC, type IntervalSec } from "../../../domain/trip/interval";
import { sizes, spacing } from "../../theme/metrics";

type Props = { value: IntervalSec; onChange(value: IntervalSec): void };

const INTERVAL_TEXTS: Record<IntervalSec, { title: string; description: string }> = {
  0: { title: "Continuous", description: "The fullest track. Uses the most battery." },
  300: { title: "Every 5 minutes", description: "Good for most day trips." },
  600: { title: "Every 10 minutes", description: "For a long day out." },
  1800: { title: "Every 30 minutes", description: "For passages, or a low battery." },
};

export function IntervalPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Reporting interval">
      <ListCard>
        {INTERVALS_SEC.map((intervalSec) => {
          const { title, description } = INTERVAL_TEXTS[intervalSec];
          const isSelected = intervalSec === value;
          return (
            <Touchable
              key={intervalSec}
              role="radio"
              aria-label={title}
              accessibilityHint={description}
              aria-checked={isSelected}
              onPress={() => onChange(intervalSec)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={26}
                color={isSelected ? "primary" : "textMuted"}
              />
              <View style={styles.text}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="secondary" color="textMuted">
                  {description}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
