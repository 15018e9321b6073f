import { formatDuration } from "../../../domain/format/duration";
import { formatTime } from "../../../domain/format/localTime";
import { getEarlyEtaWarning, getScheduleError, type Schedule } from "../../../domain/plan/schedule";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";
import { Notice } from "../common/Notice";

type Props = { schedule: Schedule; now: number };

/** Says why the ETA is refused, is too early or differs from the calculation, and offers the reset. */
export function ScheduleNotice({ schedule, now }: Props) {
  const { draft, updateDraft } = usePlanDraft();
  const error = getScheduleError(schedule, now) ?? getEarlyEtaWarning(schedule, now);
  const resetAction = {
    label: "Use the calculated ETA",
    onPress: () => updateDraft({ etaOverride: null }),
  };
  const actions = draft.etaOverride ? [resetAction] : [];

  if (error)
    return <Notice tone="warning" title="Check your ETA" message={error} actions={actions} />;
  if (!draft.etaOverride) return null;

  const durationText = formatDuration(schedule.etaAt - schedule.departureAt);
  return (
    <Notice
      tone="primary"
      title={
        draft.etaOverride.kind === "time"
          ? "You set this ETA yourself"
          : `Allowing ${durationText}, like last time`
      }
      message={`The calculated ETA is ${formatTime(schedule.calculatedEtaAt, now)}.`}
      actions={actions}
    />
  );
}
