import { useState } from "react";

import { describeError } from "../../api/describeError";
import { getFirstName } from "../../domain/format/words";
import { AccountEditor, type EditorTarget } from "../components/account/AccountEditor";
import { ContactsSection } from "../components/account/ContactsSection";
import { ProfileSection } from "../components/account/ProfileSection";
import { RegistrationProgress } from "../components/account/RegistrationProgress";
import { VesselsSection } from "../components/account/VesselsSection";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { ErrorNotice } from "../components/common/ErrorNotice";
import { Skeleton } from "../components/common/Skeleton";
import { TripSection } from "../components/trip/TripSection";
import { useAccountQuery } from "../hooks/useAccount";
import { useActiveTripQuery } from "../hooks/useActiveTrip";

type Props = { email: string };

export function AccountPage({ email }: Props) {
  const { data: account, error, isPending, refetch } = useAccountQuery();
  const tripQuery = useActiveTripQuery();
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);

  function handleRetry() {
    void refetch();
    void tripQuery.refetch();
  }

  // A trip that has loaded stays reachable without the account.
  if (error && !account && !tripQuery.data) {
    return (
      <main className="message-page">
        <EmptyState illustration="offline">
          <h1>Couldn’t load your account</h1>
          <p className="muted" role="alert">
            {describeError(error)}
          </p>
          <Button label="Try again" onClick={handleRetry} />
        </EmptyState>
      </main>
    );
  }

  return (
    <main className="stack account-page">
      <div>
        <h1>{account?.profile ? `Hello, ${getFirstName(account.profile.name)}` : "Hello"}</h1>
        <p className="secondary muted">{email}</p>
      </div>
      <div className="columns">
        <div className="stack">
          {account && <RegistrationProgress account={account} onEdit={setEditorTarget} />}
          <TripSection hasEmptyState={Boolean(account?.profile?.registrationComplete)} />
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
  );
}
