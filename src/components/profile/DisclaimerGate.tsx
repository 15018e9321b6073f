import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Disclaimer } from "./Disclaimer";
import { useAccountQuery } from "../../hooks/account/useAccount";
import { useUserStores } from "../../store/UserStoresContext";

type Props = { children: ReactNode };

/** Shows the safety disclaimer instead of `children` until it is accepted, on any device. */
export function DisclaimerGate({ children }: Props) {
  const { preferences } = useUserStores();
  const isAcceptedLocally = useStore(preferences, (state) => state.hasAcceptedDisclaimer);
  const { data: account, refetch } = useAccountQuery();

  function handleAccept() {
    preferences.setState({ hasAcceptedDisclaimer: true });
    // Each fetch of the account sends the acceptance until the server has recorded it.
    void refetch();
  }

  const isRequired = account?.profile?.disclaimerAcceptedAt === null && !isAcceptedLocally;
  return isRequired ? <Disclaimer onAccept={handleAccept} /> : children;
}
