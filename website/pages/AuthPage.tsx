import { useState } from "react";

import { ResetPasswordForm } from "../components/auth/ResetPasswordForm";
import { SignInForm } from "../components/auth/SignInForm";
import { Waves } from "../components/auth/Waves";
import { Skeleton } from "../components/common/Skeleton";

const LOGO_MASK = "url(logo.svg) center / contain";

type Props = { isLoading: boolean };

export function AuthPage({ isLoading }: Props) {
  const [{ isResetting, email }, setStep] = useState({ isResetting: false, email: "" });

  const form = isResetting ? (
    <ResetPasswordForm
      defaultEmail={email}
      onBack={(typedEmail) => setStep({ isResetting: false, email: typedEmail })}
    />
  ) : (
    <SignInForm
      defaultEmail={email}
      onForgotPassword={(typedEmail) => setStep({ isResetting: true, email: typedEmail })}
    />
  );

  return (
    <div className="auth-page">
      <main className="stack">
        <div className="wordmark">
          <span className="icon-circle">
            <span className="logo" style={{ mask: LOGO_MASK, WebkitMask: LOGO_MASK }} />
          </span>
          <h1>Shoreward</h1>
          <p className="muted">Someone ashore knows when you’re due</p>
        </div>
        {isLoading ? <Skeleton label="Loading" /> : form}
      </main>
      <Waves />
    </div>
  );
}
