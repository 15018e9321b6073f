import { StepperCard } from "./StepperCard";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";

const STEP_MIN = 30;
const MAX_TIME_ON_SITE_MIN = 48 * 60;

/** Examples: `2`, `1.5`. */
const formatHours = (durationMin: number) => String(Number((durationMin / 60).toFixed(2)));

export function TimeOnSiteCard() {
  const { draft, updateDraft } = usePlanDraft();
  return (
    <StepperCard
      title="Hours on site"
      subtitle="Before you turn back"
      label="hours on site"
      value={draft.timeOnSiteMin}
      min={0}
      max={MAX_TIME_ON_SITE_MIN}
      step={STEP_MIN}
      formatValue={formatHours}
      onChange={(timeOnSiteMin) => updateDraft({ timeOnSiteMin })}
    />
  );
}
