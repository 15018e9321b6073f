import { useQuery, useQueryClient } from "@tanstack/react-query";

import { syncAccount } from "./syncAccount";
import { type Account, EMPTY_ACCOUNT } from "../../../domain/account/account";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";

const ACCOUNT_QUERY_KEY = ["account"];

export function useAccountQuery() {
  const services = useServices();
  const { persisters, preferences } = useUserStores();
  return useQuery<Account>({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => syncAccount(services, preferences.getState()),
    persister: persisters.account.persisterFn,
  });
}

/** Returns the cached account, or an empty one if it has never loaded. */
export function useAccount(): Account {
  return useAccountQuery().data ?? EMPTY_ACCOUNT;
}

/** Returns a function that replaces the cached and the persisted account with a mutation's result. */
export function useSetAccount(): (account: Account) => Promise<void> {
  const queryClient = useQueryClient();
  const { persisters } = useUserStores();
  return async (account) => {
    await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    await persisters.account.persistQueryByKey(ACCOUNT_QUERY_KEY, queryClient);
  };
}
