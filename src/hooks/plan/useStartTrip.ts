import { CommonActions, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useStartChecks } from "./useStartChecks";
import { listRoutePositions } from "../../../domain/trip/sailPlan";
import { INITIAL_PLAN_DRAFT_STATE } from "../../store/planDraft";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";
import type { TripStart } from "../../tracking/trackerTypes";
import { useGuardedAction } from "../common/useGuardedAction";
import { useNearbyLookup } from "../nearby/useNearbyLookup";

/** `errorMessage` is user-facing. */
export type TripStartResult = TripStart | { errorMessage: string };

const FAILURE_TITLE = "Your trip hasn’t started";

/**
 * The Start flow of both modes. `buildStart` runs after the last prompt, so that its times are current.
 * The caller renders `prompt` in a LocationPromptSheet.
 */
export function useStartTrip(mode: TripStart["mode"], buildStart: () => TripStartResult) {
  const { dialogs, haptics, tracker } = useServices();
  const { planDraft, preferences } = useUserStores();
  const navigation = useNavigation();
  const { prefetchNearby } = useNearbyLookup();
  const { prompt, runStartChecks } = useStartChecks();
  const runGuarded = useGuardedAction();
  const [isStarting, setIsStarting] = useState(false);
  // A second tap can arrive before `isStarting` has disabled the button.
  const isStartingRef = useRef(false);

  async function runStartFlow(): Promise<void> {
    if (!(await runStartChecks(mode))) return;
    const start = buildStart();
    if ("errorMessage" in start) return dialogs.showMessage(FAILURE_TITLE, start.errorMessage);

    await tracker.startTrip(start);
    haptics.playFeedback("success");
    const params = start.mode === "sailPlan" ? { prompt: "textPlan" } : undefined;
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "ActiveTrip", params }] }),
    );
    preferences.setState({ lastIntervalSec: start.intervalSec });
    if (start.mode === "sailPlan") {
      planDraft.setState(INITIAL_PLAN_DRAFT_STATE);
      prefetchNearby(listRoutePositions(start.plan));
    }
  }

  async function startTrip(): Promise<void> {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    setIsStarting(true);
    await runGuarded(FAILURE_TITLE, runStartFlow);
    isStartingRef.current = false;
    setIsStarting(false);
  }

  return { prompt, isStarting, startTrip };
}
