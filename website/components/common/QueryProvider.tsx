import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

// The default mode holds a request back while offline, which would hide that nothing was saved.
const defaultOptions = {
  queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
  mutations: { networkMode: "always" },
} as const;

type Props = { children: ReactNode };

/** Holds one account's cache, which is dropped when the provider unmounts. */
export function QueryProvider({ children }: Props) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
