import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { RegistrationStep } from "../../../domain/account/registrationSteps";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { steps: RegistrationStep[]; onAdd(stepId: RegistrationStep["id"]): void };

const STEP_ICONS: Record<RegistrationStep["id"], IconName> = {
  profile: "person",
  vessel: "boat",
  contact: "people",
};

const REVIEW_ROUTES = {
  profile: "ProfileDetails",
  vessel: "Vessels",
  contact: "Contacts",
} as const;

export function RegistrationChecklist({ steps, onAdd }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const completeCount = steps.filter(({ isComplete }) => isComplete).length;

  return (
    <>
      <View style={styles.progress}>
        {steps.map(({ id }, index) => (
          <View key={id} style={[styles.segment, index < completeCount && styles.filled]} />
        ))}
        <AppText variant="caption" color="textMuted">
          {completeCount} of {steps.length} done
        </AppText>
      </View>
      <ListCard>
        {steps.map(({ id, title, description, isComplete }) => (
          <ListRow
            key={id}
            icon={isComplete ? "checkmark" : STEP_ICONS[id]}
            tone={isComplete ? "success" : "primary"}
            title={title}
            subtitle={`${isComplete ? "Done" : "Missing"} · ${description}`}
            onPress={() => (isComplete ? navigation.navigate(REVIEW_ROUTES[id]) : onAdd(id))}
          />
        ))}
      </ListCard>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
