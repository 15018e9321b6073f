import type { SailPlanTrip } from "../../../domain/trip/trip";
import { usePlanLauncher } from "../../hooks/plan/usePlanLauncher";
import { Button } from "../common/Button";

type Props = { trip: SailPlanTrip };

export function PlanAgainButton({ trip }: Props) {
  const { planAgain } = usePlanLauncher();
  return (
    <Button
      variant="secondary"
      icon="repeat"
      label="Plan this trip again"
      onPress={() => planAgain(trip)}
    />
  );
}
