import { getPendingAssistanceNumber } from "./pendingAccountValues";
import { useAccountQuery, useSetAccount } from "./useAccount";
import { useServices } from "../../store/ServicesContext";

/** Returns a function that saves the number on the phone; the account's next sync sends it. */
export function useSaveAssistanceNumber(): (assistanceNumber: string) => Promise<void> {
  const { storage } = useServices();
  const { data: account, refetch } = useAccountQuery();
  const setAccount = useSetAccount();

  return async (assistanceNumber) => {
    if (!account?.profile) return;
    await getPendingAssistanceNumber(storage, account.profile.id).write(assistanceNumber);
    await setAccount({ ...account, profile: { ...account.profile, assistanceNumber } });
    await refetch();
  };
}
