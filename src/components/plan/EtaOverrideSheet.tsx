import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";

import { formatTime } from "../../../domain/format/localTime";
import { getScheduleError, type Schedule } from "../../../domain/plan/schedule";
import { Button } from "../common/Button";
import { DateTimeField } from "../common/DateTimeField";
import { ModalSheet } from "../common/ModalSheet";

type Props = { schedule: Schedule; now: number; onSave(etaAt: number): void; onClose(): void };

export function EtaOverrideSheet({ schedule, now, onSave, onClose }: Props) {
  const [etaAt, setEtaAt] = useState(startOfMinute(schedule.etaAt).getTime());
  const error = getScheduleError({ ...schedule, etaAt }, now);

  return (
    <ModalSheet title="Set your own ETA" onClose={onClose}>
      <DateTimeField
        label="ETA"
        value={etaAt}
        error={error ?? undefined}
        hint={`The calculated ETA is ${formatTime(schedule.calculatedEtaAt, now)}. Allow for tide, wind and stops.`}
        onChange={setEtaAt}
      />
      <Button label="Save" isDisabled={error !== null} onPress={() => onSave(etaAt)} />
    </ModalSheet>
  );
}
