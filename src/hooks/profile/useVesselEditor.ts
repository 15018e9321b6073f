import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCloseScreen } from "./useCloseScreen";
import { useRecordDeletion } from "./useRecordDeletion";
import { deleteVessel } from "../../../api/vessels/deleteVessel";
import { saveVessel } from "../../../api/vessels/saveVessel";
import { isVesselOnTrip } from "../../../domain/account/accountRules";
import { toVesselFormValues, vesselFormSchema } from "../../../domain/account/forms/vesselForm";
import type { Vessel } from "../../../domain/account/vessel";
import { useServices } from "../../store/ServicesContext";
import { useAccount } from "../account/useAccount";
import { useAccountMutation } from "../account/useAccountMutation";
import { useDiscardGuard } from "../common/useDiscardGuard";

export type VesselForm = ReturnType<typeof useVesselEditor>["form"];

export function useVesselEditor(vesselId: string | undefined) {
  const { platform } = useServices();
  const { vessels } = useAccount();
  // A snapshot, so that the screen does not turn into the form for a new vessel as it closes.
  const [vessel] = useState(() => vessels.find(({ id }) => id === vesselId));
  const [defaultValues] = useState(() => toVesselFormValues(vessel, platform.createId()));
  const form = useForm({ resolver: zodResolver(vesselFormSchema), defaultValues });
  const save = useAccountMutation(saveVessel);
  const deletion = useRecordDeletion(deleteVessel);

  const isFinished = save.isSuccess || deletion.isSuccess;
  useDiscardGuard(form.formState.isDirty && !isFinished);
  useCloseScreen(isFinished);

  function requestDeletion(record: Vessel) {
    return deletion.requestDeletion({
      record,
      consequence:
        vessels.length === 1
          ? "This is your only vessel. You’ll need to add another before you can start a trip."
          : "Its past trips stay in your history.",
      isBlockedBy: (trip) => isVesselOnTrip(trip, record.id),
      blockedCode: "vesselInUse",
    });
  }

  return { vessel, form, save, isDeleting: deletion.isPending, requestDeletion };
}
