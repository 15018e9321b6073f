import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function CompleteRegistrationScreen() {
  return (
    <Screen>
      <ScreenTitle title="CompleteRegistration" />
    </Screen>
  );
}
