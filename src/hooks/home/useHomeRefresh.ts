import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../store/ServicesContext";

/** Pull to refresh: the account, the past trips and the active trip. */
export function useHomeRefresh() {
  const { tracker } = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([queryClient.refetchQueries({ type: "active" }), tracker.syncNow()]),
  });
  return { isRefreshing: isPending, refreshHome: () => mutate() };
}
