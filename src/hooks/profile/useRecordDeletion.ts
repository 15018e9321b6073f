import type { ApiClient } from "../../../api/client";
import { describeError, describeErrorCode } from "../../../api/describeError";
import type { Account } from "../../../domain/account/account";
import type { ErrorCode } from "../../../domain/apiEnvelope";
import type { Trip } from "../../../domain/trip/trip";
import { useServices } from "../../store/ServicesContext";
import { listUnfinishedTrips } from "../account/tripGuards";
import { useAccountMutation } from "../account/useAccountMutation";

type Deletion = {
  record: { id: string; name: string };
  consequence: string;
  /** The server's guard, applied here too because the server may not have seen the trip yet. */
  isBlockedBy(trip: Trip): boolean;
  blockedCode: ErrorCode;
};

/** Guards, confirms and sends the deletion of a vessel or a contact. */
export function useRecordDeletion(deleteRecord: (api: ApiClient, id: string) => Promise<Account>) {
  const { dialogs, tracker } = useServices();
  const { mutate, isPending, isSuccess } = useAccountMutation(deleteRecord);

  async function requestDeletion({ record, consequence, isBlockedBy, blockedCode }: Deletion) {
    const failureTitle = `Can’t delete ${record.name}`;
    if (listUnfinishedTrips(tracker.store.getState()).some(isBlockedBy)) {
      return dialogs.showMessage(failureTitle, describeErrorCode(blockedCode));
    }

    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${record.name}?`,
      message: consequence,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutate(record.id, {
      onError: (error) => dialogs.showMessage(failureTitle, describeError(error)),
    });
  }

  return { requestDeletion, isPending, isSuccess };
}
