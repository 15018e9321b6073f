import { useNavigation } from "@react-navigation/native";

import { useActiveTripGuard } from "./useActiveTripGuard";
import { useDiscardDraft } from "./useDiscardDraft";
import { createDraft, createDraftFromPlan } from "../../../domain/plan/createDraft";
import { toDraftPoint } from "../../../domain/plan/draftRoute";
import type { PlanDraft } from "../../../domain/plan/planDraft";
import type { RoutePoint } from "../../../domain/trip/sailPlan";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { useUserStores } from "../../store/UserStoresContext";
import { useAccount } from "../account/useAccount";
import { useRecentPlans } from "../history/useRecentPlans";

/** Returns the planner's entry points. Each one refuses during a trip and asks before replacing a draft. */
export function usePlanLauncher() {
  const navigation = useNavigation();
  const { planDraft } = useUserStores();
  const { vessels } = useAccount();
  const recentPlans = useRecentPlans();
  const ensureNoActiveTrip = useActiveTripGuard();
  const discardDraft = useDiscardDraft();

  async function openPlanner(draft: PlanDraft, screen: "PlanDetails" | "PlanSummary") {
    if (!(await ensureNoActiveTrip()) || !(await discardDraft())) return;
    planDraft.setState({ draft });
    navigation.navigate(screen);
  }

  return {
    planNewTrip(): void {
      void openPlanner(createDraft(vessels, recentPlans), "PlanDetails");
    },
    planAgain(pastTrip: SailPlanTrip): void {
      void openPlanner(createDraftFromPlan(pastTrip), "PlanSummary");
    },
    planTripTo(destination: RoutePoint): void {
      const draft = createDraft(vessels, recentPlans);
      const route = { ...draft.route, destination: toDraftPoint(destination) };
      void openPlanner({ ...draft, route }, "PlanDetails");
    },
  };
}
