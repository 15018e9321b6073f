import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function NearbyScreen() {
  return (
    <Screen>
      <ScreenTitle title="Nearby" />
    </Screen>
  );
}
