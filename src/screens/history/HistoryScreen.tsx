import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";

export function HistoryScreen() {
  return (
    <Screen>
      <ScreenTitle title="History" />
    </Screen>
  );
}
