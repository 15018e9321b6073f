import { useMutation } from "@tanstack/react-query";
import { Keyboard } from "react-native";

import { useSetAccount } from "./useAccount";
import type { ApiClient } from "../../../api/client";
import type { Account } from "../../../domain/account/account";
import { useServices } from "../../store/ServicesContext";

/** Returns a mutation whose response replaces the cached account. */
export function useAccountMutation<Request>(
  sendRequest: (api: ApiClient, request: Request) => Promise<Account>,
) {
  const { api, crashReports, tracker } = useServices();
  const setAccount = useSetAccount();
  return useMutation({
    mutationFn: (request: Request) => sendRequest(api, request),
    onMutate: () => Keyboard.dismiss(),
    async onSuccess(account) {
      // The active trip's recipients follow the account's contacts.
      void tracker.syncNow();
      // The server has the change, so a failure to cache it is not a failed save.
      await setAccount(account).catch(crashReports.captureError);
    },
  });
}
