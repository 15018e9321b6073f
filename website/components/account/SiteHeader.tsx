import { useMutation } from "@tanstack/react-query";
import { logOutOutline } from "ionicons/icons";

import { useServices } from "../../ServicesContext";
import { Button } from "../common/Button";
import { ErrorNotice } from "../common/ErrorNotice";

export function SiteHeader() {
  const { auth } = useServices();
  const signOut = useMutation({ mutationFn: auth.signOut });

  return (
    <header className="site-header">
      <div className="title-bar">
        <p className="brand">
          <img src="favicon.svg" alt="" width={32} height={32} />
          Shoreward
        </p>
        <Button variant="compact" icon={logOutOutline} label="Sign out" onClick={signOut.mutate} />
      </div>
      <ErrorNotice title="Couldn’t sign out" error={signOut.error} />
    </header>
  );
}
