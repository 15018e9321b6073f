import { useState } from "react";

import { formatDuration } from "../../../domain/format/duration";
import { resolveRoute } from "../../../domain/plan/draftRoute";
import {
  calculateSchedule,
  describeCalculation,
  getScheduleError,
  SPEED_ERROR,
} from "../../../domain/plan/schedule";
import { GRACE_PERIOD_MS } from "../../../domain/trip/eta";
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
import { TimeOnSiteCard } from "../../components/plan/TimeOnSiteCard";
import { useNow } from "../../hooks/common/useNow";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";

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
            icon="create-outline"
            label="Set your own ETA"
            isDisabled={!schedule}
            onPress={() => setIsOverrideOpen(true)}
          />
        }
      />
      {schedule && <ScheduleNotice schedule={schedule} now={now} />}
      {draft.route.isOutAndBack && <TimeOnSiteCard />}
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
        hint={`If in doubt, choose a slower speed. Your contacts are texted ${formatDuration(GRACE_PERIOD_MS)} after your ETA.`}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={5}
        selectTextOnFocus
      />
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
