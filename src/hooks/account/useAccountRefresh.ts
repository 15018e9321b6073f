import { useMutation } from "@tanstack/react-query";

import { useAccountQuery } from "./useAccount";

/** A refetch that the user asked for. Its state is apart from that of background refetches. */
export function useAccountRefresh() {
  const { refetch } = useAccountQuery();
  return useMutation({ mutationFn: () => refetch({ throwOnError: true }) });
}
