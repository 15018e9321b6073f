import { usePlanLauncher } from "../../hooks/plan/usePlanLauncher";
import { EmptyState } from "../common/EmptyState";

export function EmptyHistory() {
  const { planNewTrip } = usePlanLauncher();
  return (
    <EmptyState
      illustration="sailboat"
      title="No trips yet"
      message="Every trip you end is kept here, with its track ready to replay."
      action={{ label: "Plan a trip", onPress: planNewTrip }}
    />
  );
}
