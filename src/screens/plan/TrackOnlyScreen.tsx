import { useState } from "react";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { IntervalPicker } from "../../components/common/IntervalPicker";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { LocationPromptSheet } from "../../components/plan/LocationPromptSheet";
import { useStartTrip } from "../../hooks/plan/useStartTrip";
import { useUserStores } from "../../store/UserStoresContext";

export function TrackOnlyScreen() {
  const { preferences } = useUserStores();
  const [intervalSec, setIntervalSec] = useState(preferences.getState().lastIntervalSec);
  const { prompt, isStarting, startTrip } = useStartTrip("trackOnly", () => ({
    mode: "trackOnly",
    intervalSec,
  }));

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Start tracking" isLoading={isStarting} onPress={startTrip} />}
    >
      <ScreenTitle title="Track only" description="Record your track and share it live." />
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Nobody will be alerted"
        message="To have your contacts texted if you’re late, plan a trip instead."
      />
      <AppText role="heading" variant="section">
        Position reports
      </AppText>
      <IntervalPicker value={intervalSec} onChange={setIntervalSec} />
      {prompt && <LocationPromptSheet prompt={prompt} />}
    </Screen>
  );
}
