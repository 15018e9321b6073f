import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function ProfileScreen() {
  return (
    <Screen>
      <ScreenTitle title="Profile" />
    </Screen>
  );
}
