import { useNavigation } from "@react-navigation/native";

import { formatMeasurement } from "../../../domain/format/words";
import { calculateRouteNm, resolveRoute } from "../../../domain/plan/draftRoute";
import type { PlanDraft } from "../../../domain/plan/planDraft";
import { findDraftVessel, listCheckedItemIds } from "../../../domain/plan/resolvePlan";
import { formatInterval, type IntervalSec } from "../../../domain/trip/interval";
import { ACTIVITY_LABELS, formatRouteTitle } from "../../../domain/trip/sailPlan";
import { useAccount } from "../../hooks/account/useAccount";
import { ACTIVITY_ICONS } from "../common/activityIcons";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { draft: PlanDraft; intervalSec: IntervalSec; onIntervalPress(): void };

export function SummaryRows({ draft, intervalSec, onIntervalPress }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const route = resolveRoute(draft.route);
  const checkedCount = listCheckedItemIds(draft, account).length;
  const itemCount = account.checklist.length;

  return (
    <ListCard>
      {route && (
        <ListRow
          icon="map"
          title={formatRouteTitle(route)}
          subtitle={`${formatMeasurement(calculateRouteNm(route))} nm ${draft.route.isOutAndBack ? "in all" : "one way"}`}
          onPress={() => navigation.navigate("PlanRoute")}
        />
      )}
      <ListRow
        icon={ACTIVITY_ICONS[draft.activity]}
        title={findDraftVessel(draft, account)?.name ?? "No vessel"}
        subtitle={ACTIVITY_LABELS[draft.activity]}
        onPress={() => navigation.navigate("PlanDetails")}
      />
      <ListRow
        icon="checkbox"
        title={itemCount > 0 ? `Checklist · ${checkedCount} of ${itemCount} ticked` : "Note"}
        subtitle={draft.note.trim() || "No note for rescuers"}
        onPress={() => navigation.navigate("PlanChecklist")}
      />
      <ListRow
        icon="timer"
        title="Position reports"
        subtitle={intervalSec === 0 ? formatInterval(0) : `Every ${formatInterval(intervalSec)}`}
        onPress={onIntervalPress}
      />
    </ListCard>
  );
}
