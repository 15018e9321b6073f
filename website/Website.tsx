import { useEffect, useState } from "react";

import { SiteHeader } from "./components/account/SiteHeader";
import { QueryProvider } from "./components/common/QueryProvider";
import { AccountPage } from "./pages/AccountPage";
import { AuthPage } from "./pages/AuthPage";
import { useServices } from "./ServicesContext";
import type { AuthUser } from "../api/auth/authService";

export function Website() {
  const { auth } = useServices();
  // Undefined until Firebase Auth has restored the tab's login or found none.
  const [user, setUser] = useState<AuthUser | null>();
  useEffect(() => auth.onUserChanged(setUser), [auth]);

  return (
    <QueryProvider key={user?.id}>
      {user && <SiteHeader />}
      {user ? <AccountPage email={user.email} /> : <AuthPage isLoading={user === undefined} />}
    </QueryProvider>
  );
}
