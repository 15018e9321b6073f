import { useState } from "react";

import { formatDuration } from "../../../domain/format/duration";
import { resolveRoute } from "../../../domain/plan/draftRoute";
import {
  calculateSchedule,
  describeCalculation,
  getScheduleError,
  SPEED_ERROR,
} from "../../../domain/plan/schedule";
import { MINUTE_MS } from "../../../domain/units";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { TextField } from "../../components/common/TextField";
import { DepartureField } from "../../components/plan/DepartureField";
import { EtaCard } from "../../components/plan/EtaCard";
import { EtaOverrideSheet } from "../../components/plan/EtaOverrideSheet";
import { ScheduleNotice } from "../../components/plan/ScheduleNotice";
import { StepFooter } from "../../components/plan/StepFooter";
import { StepperCard } from "../../components/plan/StepperCard";
import { useNow } from "../../hooks/common/useNow";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";

const TIME_ON_SITE_RANGE_MIN = { min: 0, max: 48 * 60, step: 30 };

export function PlanEtaScreen() {
  const now = useNow();
  const { draft, updateDraft } = usePlanDraft();
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const schedule = calculateSchedule(draft, now);
  const isValid = schedule !== null && getScheduleError(schedule, now) === null;

  function handleOverrideSave(etaAt: number) {
    updateDraft({ etaOverride: { kind: "time", etaAt } });
    setIsOverrideOpen(false);
  }

  return (
    <Screen header={<ScreenHeader />} footer={<StepFooter isDisabled={!isValid} />}>
      <ScreenTitle title="When are you due?" />
      <EtaCard
        route={resolveRoute(draft.route)}
        etaAt={schedule?.etaAt ?? null}
        now={now}
        description={schedule ? describeCalculation(schedule) : "Enter your speed to see your ETA"}
        trailing={
          <IconButton
            variant="tinted"
            color="primary"
            icon="pencil"
            label="Set your own ETA"
            isDisabled={!schedule}
            onPress={() => setIsOverrideOpen(true)}
          />
        }
      />
      {schedule && <ScheduleNotice schedule={schedule} now={now} />}
      <DepartureField
        departureAt={draft.departureAt}
        now={now}
        onChange={(departureAt) => updateDraft({ departureAt })}
      />
      <TextField
        label="Average speed"
        unit="kn"
        value={draft.speedText}
        onChangeText={(speedText) => updateDraft({ speedText })}
        error={schedule ? undefined : SPEED_ERROR}
        hint="If in doubt, choose a slower speed."
        inputMode="decimal"
        returnKeyType="done"
        maxLength={5}
        selectTextOnFocus
      />
      {draft.route.isOutAndBack && (
        <StepperCard
          title="Time on site"
          subtitle="Before you return"
          label="minutes on site"
          value={draft.timeOnSiteMin}
          {...TIME_ON_SITE_RANGE_MIN}
          formatValue={(timeOnSiteMin) => formatDuration(timeOnSiteMin * MINUTE_MS)}
          onChange={(timeOnSiteMin) => updateDraft({ timeOnSiteMin })}
        />
      )}
      {isOverrideOpen && schedule && (
        <EtaOverrideSheet
          schedule={schedule}
          now={now}
          onSave={handleOverrideSave}
          onClose={() => setIsOverrideOpen(false)}
        />
      )}
    </Screen>
  );
}
