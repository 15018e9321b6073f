import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function HomeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Home" />
    </Screen>
  );
}
