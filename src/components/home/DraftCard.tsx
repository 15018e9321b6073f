import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { resolveRoute } from "../../../domain/plan/draftRoute";
import { isDraftInProgress } from "../../../domain/plan/planDraft";
import { formatRouteTitle } from "../../../domain/trip/sailPlan";
import { useDiscardDraft } from "../../hooks/plan/useDiscardDraft";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";
import { spacing } from "../../theme/metrics";
import { IconButton } from "../common/IconButton";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

/** Offers to continue or discard an unfinished plan; renders nothing without one. */
export function DraftCard() {
  const navigation = useNavigation();
  const { draft } = usePlanDraft();
  const discardDraft = useDiscardDraft();
  if (!isDraftInProgress(draft)) return null;
  const route = resolveRoute(draft.route);

  return (
    <ListCard>
      <ListRow
        icon="create"
        tone="warning"
        title="Continue your plan"
        subtitle={route ? `Not started · ${formatRouteTitle(route)}` : "Not started"}
        onPress={() => navigation.navigate(route ? "PlanSummary" : "PlanDetails")}
        trailing={
          <View style={styles.discardButton}>
            <IconButton
              variant="plain"
              color="textMuted"
              icon="trash-outline"
              label="Discard your plan"
              onPress={discardDraft}
            />
          </View>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ discardButton: { marginRight: -spacing.md } });
