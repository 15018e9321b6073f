import { getVesselDefaults } from "../../../domain/plan/createDraft";
import { findDraftVessel } from "../../../domain/plan/resolvePlan";
import { ACTIVITY_LABELS, activitySchema } from "../../../domain/trip/sailPlan";
import { ACTIVITY_ICONS } from "../../components/common/activityIcons";
import { AppText } from "../../components/common/AppText";
import { ChipGroup } from "../../components/common/ChipGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { PersonsOnBoardCard } from "../../components/plan/PersonsOnBoardCard";
import { StepFooter } from "../../components/plan/StepFooter";
import { VesselPicker } from "../../components/plan/VesselPicker";
import { useAccount } from "../../hooks/account/useAccount";
import { useRecentPlans } from "../../hooks/history/useRecentPlans";
import { usePlanDraft } from "../../hooks/plan/usePlanDraft";

const ACTIVITY_OPTIONS = activitySchema.options.map((activity) => ({
  value: activity,
  label: ACTIVITY_LABELS[activity],
  icon: ACTIVITY_ICONS[activity],
}));

export function PlanDetailsScreen() {
  const account = useAccount();
  const recentPlans = useRecentPlans();
  const { draft, updateDraft } = usePlanDraft();

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<StepFooter isDisabled={!findDraftVessel(draft, account)} />}
    >
      <ScreenTitle title="Who’s going out?" description="Choose your vessel and count your crew." />
      <VesselPicker
        vessels={account.vessels}
        vesselId={draft.vesselId}
        onChange={(vessel) => updateDraft(getVesselDefaults(vessel, recentPlans))}
      />
      <PersonsOnBoardCard />
      <AppText role="heading" variant="section">
        Activity
      </AppText>
      <ChipGroup
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={draft.activity}
        onChange={(activity) => updateDraft({ activity })}
      />
    </Screen>
  );
}
