import { useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ProgressDots } from "./ProgressDots";
import { spacing } from "../../theme/metrics";
import { Button } from "../common/Button";

type Props = {
  isDisabled?: boolean;
  /** Replaces the button. */
  children?: ReactNode;
};

const STEPS = ["PlanDetails", "PlanRoute", "PlanEta", "PlanChecklist", "PlanSummary"] as const;

/** Leads to the next step, or back to the summary if the step was opened from there. */
export function StepFooter({ isDisabled, children }: Props) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const [isOpenedFromSummary] = useState(() =>
    navigation.getState()?.routes.some((route) => route.name === "PlanSummary"),
  );
  const stepIndex = STEPS.findIndex((step) => step === name);

  function handlePress() {
    Keyboard.dismiss();
    if (isOpenedFromSummary) navigation.navigate("PlanSummary", undefined, { pop: true });
    else navigation.navigate(STEPS[stepIndex + 1] ?? "PlanSummary");
  }

  return (
    <View style={styles.footer}>
      {!isOpenedFromSummary && <ProgressDots stepIndex={stepIndex} stepCount={STEPS.length} />}
      {children || (
        <Button
          label={isOpenedFromSummary ? "Done" : "Next"}
          isDisabled={isDisabled}
          onPress={handlePress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
