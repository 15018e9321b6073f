import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function SignInScreen() {
  return (
    <Screen>
      <ScreenTitle title="SignIn" />
    </Screen>
  );
}
