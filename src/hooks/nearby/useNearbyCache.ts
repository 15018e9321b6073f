import { useMemo } from "react";

import { createNearbyCache, type NearbyCache } from "./nearbyCache";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";

export function useNearbyCache(): NearbyCache {
  const services = useServices();
  const stores = useUserStores();
  return useMemo(() => createNearbyCache(services, stores), [services, stores]);
}
