import type { IntervalSec } from "../../../domain/trip/interval";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useServices } from "../../store/ServicesContext";
import { AppText } from "../common/AppText";
import { IntervalPicker } from "../common/IntervalPicker";
import { ModalSheet } from "../common/ModalSheet";

type Props = { intervalSec: IntervalSec; onClose(): void };

export function IntervalSheet({ intervalSec, onClose }: Props) {
  const { tracker } = useServices();
  const runAction = useGuardedAction();

  async function handleChange(newIntervalSec: IntervalSec) {
    onClose();
    if (newIntervalSec === intervalSec) return;
    await runAction("The interval has not changed", () =>
      tracker.editTrip({ intervalSec: newIntervalSec }),
    );
  }

  return (
    <ModalSheet title="Report my position" onClose={onClose}>
      <IntervalPicker value={intervalSec} onChange={handleChange} />
      <AppText variant="secondary" color="textMuted">
        A change takes effect after the next report.
      </AppText>
    </ModalSheet>
  );
}
