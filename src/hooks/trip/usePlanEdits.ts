import { useNavigation } from "@react-navigation/native";

import { calculateExtendedEta } from "../../../domain/trip/eta";
import type { TripEdit } from "../../../domain/trip/planChange";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";

export const ETA_EXTENSIONS = {
  extend30Min: { label: "+30 min", extensionMs: 30 * MINUTE_MS },
  extend1Hour: { label: "+1 hour", extensionMs: HOUR_MS },
};

const UNSAVED_EDIT_MESSAGE =
  "Your phone’s storage may be full. Free some space and try again. You can also extend your ETA on the Shoreward website.";

/** Each function saves a change to the active sail plan, then offers to text it to the contacts. */
export function usePlanEdits() {
  const { clock, haptics, tracker } = useServices();
  const navigation = useNavigation();
  const runAction = useGuardedAction();

  async function saveEdit(edit: TripEdit): Promise<void> {
    const isSaved = await runAction(
      "Your plan has not changed",
      () => tracker.editTrip(edit),
      UNSAVED_EDIT_MESSAGE,
    );
    if (!isSaved) return;
    haptics.playFeedback("success");
    navigation.navigate("ActiveTrip", { prompt: "textUpdate" }, { pop: true });
  }

  function extendEta(trip: SailPlanTrip, extensionMs: number, edit: TripEdit = {}): Promise<void> {
    const etaAt = calculateExtendedEta(edit.etaAt ?? trip.etaAt, extensionMs, clock.now());
    return saveEdit({ ...edit, etaAt });
  }

  return { saveEdit, extendEta };
}
