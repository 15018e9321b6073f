import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Stepper } from "../common/Stepper";

type Props = ComponentProps<typeof Stepper> & { title: string; subtitle: string };

export function StepperCard({ title, subtitle, ...stepperProps }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <Stepper {...stepperProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 96 },
});
