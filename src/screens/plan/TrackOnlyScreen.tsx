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
      <ScreenTitle
        title="Track only"
        description="Record where you go, and share a live link if you like."
      />
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Nobody will be alerted"
        message="There is no ETA, so your contacts get no text if you’re late. For that, plan a trip instead."
      />
      <AppText role="heading" variant="section">
        Position reports
      </AppText>
      <IntervalPicker value={intervalSec} onChange={setIntervalSec} />
      {prompt && <LocationPromptSheet prompt={prompt} />}
    </Screen>
  );
}
