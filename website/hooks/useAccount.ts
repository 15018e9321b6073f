import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { ACTIVE_TRIP_QUERY_KEY } from "./useActiveTrip";
import { getAccount } from "../../api/account/getAccount";
import type { ApiClient } from "../../api/client";
import type { Account } from "../../domain/account/account";
import { useServices } from "../ServicesContext";

export type AccountEndpoint<Request> = (api: ApiClient, request: Request) => Promise<Account>;

const ACCOUNT_QUERY_KEY = ["account"];

export function useAccountQuery() {
  const { api } = useServices();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => getAccount(api) });
}

/** Returns a mutation that calls `endpoint` and shows the account that the server acknowledged. */
export function useAccountMutation<Request>(endpoint: AccountEndpoint<Request>) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: Request) => endpoint(api, request),
    async onSuccess(account) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      // The active trip's recipients follow the account's contacts.
      void queryClient.invalidateQueries({ queryKey: ACTIVE_TRIP_QUERY_KEY });
    },
  });
}
