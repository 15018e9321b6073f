import { useMutation } from "@tanstack/react-query";
import { logOutOutline } from "ionicons/icons";
import { useState } from "react";

import { getFirstName } from "../../domain/format/words";
import { AccountEditor, type EditorTarget } from "../components/account/AccountEditor";
import { ContactsSection } from "../components/account/ContactsSection";
import { ProfileSection } from "../components/account/ProfileSection";
import { RegistrationProgress } from "../components/account/RegistrationProgress";
import { VesselsSection } from "../components/account/VesselsSection";
import { Button } from "../components/common/Button";
import { ErrorNotice } from "../components/common/ErrorNotice";
import { Skeleton } from "../components/common/Skeleton";
import { TripSection } from "../components/trip/TripSection";
import { useAccountQuery } from "../hooks/useAccount";
import { useServices } from "../ServicesContext";

type Props = { email: string };

export function AccountPage({ email }: Props) {
  const { auth } = useServices();
  const signOut = useMutation({ mutationFn: auth.signOut });
  const { data: account, error, isPending, refetch } = useAccountQuery();
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);

  return (
    <>
      <header className="site-header">
        <div className="title-bar">
          <p className="brand">
            <img src="favicon.svg" alt="" width={32} height={32} />
            Shoreward
          </p>
          <Button
            variant="compact"
            icon={logOutOutline}
            label="Sign out"
            onClick={signOut.mutate}
          />
        </div>
      </header>
      <main className="stack account-page">
        <div>
          <h1>{account?.profile ? `Hello, ${getFirstName(account.profile.name)}` : "Hello"}</h1>
          <p className="secondary muted">{email}</p>
        </div>
        <ErrorNotice title="Couldn’t sign out" error={signOut.error} />
        <div className="columns">
          <div className="stack">
            {account && <RegistrationProgress account={account} onEdit={setEditorTarget} />}
            <TripSection />
          </div>
          <div className="stack">
            {isPending && <Skeleton label="Loading your account" />}
            <ErrorNotice title="Couldn’t load your account" error={error} onRetry={refetch} />
            {account?.profile && (
              <>
                <ProfileSection profile={account.profile} onEdit={setEditorTarget} />
                <VesselsSection vessels={account.vessels} onEdit={setEditorTarget} />
                <ContactsSection contacts={account.contacts} onEdit={setEditorTarget} />
              </>
            )}
          </div>
        </div>
        <p className="secondary muted">
          On a borrowed phone or computer? Sign out when you’ve finished.
        </p>
        {account && editorTarget && (
          <AccountEditor
            account={account}
            target={editorTarget}
            onClose={() => setEditorTarget(null)}
          />
        )}
      </main>
    </>
  );
}
