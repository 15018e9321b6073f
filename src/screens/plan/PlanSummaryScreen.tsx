import { useState } from "react";

import { resolveRoute } from "../../../domain/plan/draftRoute";
import { resolvePlan } from "../../../domain/plan/resolvePlan";
import { calculateSchedule, describeSchedule } from "../../../domain/plan/schedule";
import type { IntervalSec } from "../../../domain/trip/interval";
import { SECOND_MS } from "../../../domain/units";
import { Button } from "../../components/common/Button";
import { IconButton } from "../../components/common/IconButton";
import { IntervalPicker } from "../../components/common/IntervalPicker";
import { ModalSheet } from "../../components/common/ModalSheet";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { EtaCard } from "../../components/plan/EtaCard";
import { LocationPromptSheet } from "../../components/plan/LocationPromptSheet";
import { PersonsOnBoardCard } from "../../components/plan/PersonsOnBoardCard";
import { SummaryNotice } from "../../components/plan/SummaryNotice";
import { SummaryRows } from "../../components/plan/SummaryRows";
import { useAccount } from "../../hooks/account/useAccount";
import { useNow } from "../../hooks/common/useNow";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";
import { type TripStartResult, useStartTrip } from "../../hooks/plan/useStartTrip";
import type { ScreenProps } from "../../navigation/types";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";

export function PlanSummaryScreen({ navigation }: ScreenProps<"PlanSummary">) {
  const { clock } = useServices();
  const { preferences } = useUserStores();
  // A plan that leaves now moves with the clock, and Start must register the times on screen.
  const now = useNow(SECOND_MS);
  const account = useAccount();
  const { draft } = usePlanDraft();
  const [intervalSec, setIntervalSec] = useState(preferences.getState().lastIntervalSec);
  const [isIntervalOpen, setIsIntervalOpen] = useState(false);
  const { prompt, isStarting, startTrip } = useStartTrip("sailPlan", buildStart);

  const route = resolveRoute(draft.route);
  const schedule = calculateSchedule(draft, now);
  const preview = resolvePlan(draft, account, now);
  const error = "error" in preview ? preview.error : null;

  function buildStart(): TripStartResult {
    const result = resolvePlan(draft, account, clock.now());
    if ("error" in result) return { errorMessage: result.error.message };
    return { mode: "sailPlan", intervalSec, ...result };
  }

  function handleIntervalChange(newIntervalSec: IntervalSec) {
    setIntervalSec(newIntervalSec);
    setIsIntervalOpen(false);
  }

  return (
    <Screen
      header={<ScreenHeader title="Your sail plan" />}
      footer={
        <Button
          label="Start trip"
          isLoading={isStarting}
          isDisabled={error !== null}
          onPress={startTrip}
        />
      }
    >
      {schedule && (
        <EtaCard
          route={route}
          etaAt={schedule.etaAt}
          now={now}
          description={describeSchedule(schedule, now)}
          trailing={
            <IconButton
              variant="tinted"
              color="primary"
              icon="create-outline"
              label="Change departure, speed or ETA"
              onPress={() => navigation.navigate("PlanEta")}
            />
          }
        />
      )}
      <SummaryNotice schedule={schedule} error={error} now={now} />
      <PersonsOnBoardCard />
      <SummaryRows
        draft={draft}
        intervalSec={intervalSec}
        onIntervalPress={() => setIsIntervalOpen(true)}
      />
      {isIntervalOpen && (
        <ModalSheet title="Position reports" onClose={() => setIsIntervalOpen(false)}>
          <IntervalPicker value={intervalSec} onChange={handleIntervalChange} />
        </ModalSheet>
      )}
      {prompt && <LocationPromptSheet prompt={prompt} />}
    </Screen>
  );
}
