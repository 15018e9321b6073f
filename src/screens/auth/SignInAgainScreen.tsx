import { SignInForm } from "../../components/auth/SignInForm";
import { AppText } from "../../components/common/AppText";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { useSession } from "../../hooks/common/useSession";
import type { ScreenProps } from "../../navigation/types";
import { useServices } from "../../store/ServicesContext";

/** Renews an expired login. Another account could not send this account's trip. */
export function SignInAgainScreen({ navigation }: ScreenProps<"SignInAgain">) {
  const email = useSession().user?.email ?? "";
  const { tracker } = useServices();

  function handleSignedIn() {
    // Firebase Auth reports no change if it still held this user.
    void tracker.syncNow();
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Sign in again" />}>
      <AppText color="textMuted">
        Your trip is saved on this phone, but no position, new ETA or end of trip can be sent until
        you sign in.
      </AppText>
      <ListCard>
        <ListRow icon="person" title="Your account" subtitle={email} />
      </ListCard>
      <SignInForm isEmailFixed initialEmail={email} onSignedIn={handleSignedIn} />
    </Screen>
  );
}
