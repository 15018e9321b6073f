import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { ChipGroup } from "../../components/common/ChipGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { EmergencyCallButton } from "../../components/emergency/EmergencyCallButton";
import { PositionCard } from "../../components/emergency/PositionCard";
import { RadioScript } from "../../components/emergency/RadioScript";
import { RescueDisclaimer } from "../../components/emergency/RescueDisclaimer";
import { useAccount } from "../../hooks/account/useAccount";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useLiveFix } from "../../hooks/emergency/useLiveFix";
import { spacing } from "../../theme/metrics";

export function RadioCallScreen() {
  const { profile, vessels } = useAccount();
  const trip = useTrackerState((state) => state.activeTrip?.trip);
  const plan = trip?.mode === "sailPlan" ? trip : null;
  const liveFix = useLiveFix();
  const [vesselId, setVesselId] = useState<string | null>(null);
  const hasVesselChoice = !plan && vessels.length > 1;
  const accountVessel = hasVesselChoice ? vessels.find(({ id }) => id === vesselId) : vessels[0];

  return (
    <Screen
      header={<ScreenHeader title="Radio call" />}
      footer={<EmergencyCallButton position={liveFix.fix} mobile={profile?.mobile ?? null} />}
    >
      <PositionCard {...liveFix} />
      {hasVesselChoice && (
        <View style={styles.vesselChoice}>
          <AppText aria-hidden variant="secondaryStrong">
            Which boat are you on?
          </AppText>
          <ChipGroup
            label="Which boat are you on?"
            options={vessels.map(({ id, name }) => ({ value: id, label: name }))}
            value={vesselId}
            onChange={setVesselId}
          />
        </View>
      )}
      <RadioScript
        vessel={plan?.vessel ?? accountVessel ?? null}
        personsOnBoard={plan?.personsOnBoard ?? null}
        fix={liveFix.fix}
      />
      <RescueDisclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({ vesselChoice: { gap: spacing.sm } });
