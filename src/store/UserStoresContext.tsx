import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useState } from "react";

import { useServices } from "./ServicesContext";
import { loadUserStores, type UserStores } from "./userStores";

const UserStoresContext = createContext<UserStores | null>(null);

type Props = { userId: string; children: ReactNode };

/** Provides one account's stores. Give it `userId` as its key, so that no state outlives the account. */
export function UserStoresProvider({ userId, children }: Props) {
  const services = useServices();
  const [stores, setStores] = useState<UserStores | null>(null);

  useEffect(() => {
    void loadUserStores(services, userId).then(setStores);
  }, [services, userId]);

  useEffect(() => {
    if (!stores) return;
    const refetchStaleQueries = () =>
      void stores.queryClient.refetchQueries({ type: "active", stale: true });
    const unsubscribers = [
      services.platform.onForeground(refetchStaleQueries),
      services.network.onConnectivityChanged((isConnected) => isConnected && refetchStaleQueries()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      stores.queryClient.clear();
    };
  }, [services, stores]);

  if (!stores) return null;
  return (
    <UserStoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
    </UserStoresContext>
  );
}

export function useUserStores(): UserStores {
  const stores = use(UserStoresContext);
  if (!stores) throw new Error("useUserStores requires a UserStoresProvider");
  return stores;
}
