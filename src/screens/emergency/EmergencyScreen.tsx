import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { findEmergencyNumber } from "../../../domain/emergency/emergencyNumber";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { IconButton } from "../../components/common/IconButton";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { HelpChoice } from "../../components/emergency/HelpChoice";
import { PositionCard } from "../../components/emergency/PositionCard";
import { RescueDisclaimer } from "../../components/emergency/RescueDisclaimer";
import { AssistanceNumberSheet } from "../../components/profile/AssistanceNumberSheet";
import { useAccount } from "../../hooks/account/useAccount";
import { useDialler } from "../../hooks/emergency/useDialler";
import { useHelpCall } from "../../hooks/emergency/useHelpCall";
import { useLiveFix } from "../../hooks/emergency/useLiveFix";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/metrics";

export function EmergencyScreen({ navigation }: ScreenProps<"Emergency">) {
  const { profile } = useAccount();
  const liveFix = useLiveFix();
  const helpCall = useHelpCall(liveFix.fix);
  const dialNumber = useDialler();
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);
  // Without a signal the entered number cannot be saved to the profile.
  const [enteredNumber, setEnteredNumber] = useState<string | null>(null);
  const emergencyNumber = findEmergencyNumber(liveFix.fix, profile?.mobile ?? null);
  const assistanceNumber = profile?.assistanceNumber ?? enteredNumber;
  const assistanceLabel = assistanceNumber
    ? formatPhoneNumber(assistanceNumber)
    : "your assistance number";

  function handleAssistance() {
    if (assistanceNumber) helpCall.mutate(assistanceNumber);
    else setIsNumberSheetOpen(true);
  }

  function handleNumberEntered(phoneNumber: string) {
    setIsNumberSheetOpen(false);
    setEnteredNumber(phoneNumber);
    helpCall.mutate(phoneNumber);
  }

  return (
    <Screen
      header={
        <View style={styles.header}>
          <ScreenTitle title="Get help" />
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
      }
    >
      <PositionCard {...liveFix} />
      <HelpChoice
        kind="emergency"
        description={`Life or boat in danger.\nText your contacts, then call ${emergencyNumber}.`}
        isLoading={helpCall.isPending && helpCall.variables === emergencyNumber}
        isDisabled={helpCall.isPending}
        onPress={() => helpCall.mutate(emergencyNumber)}
      />
      <HelpChoice
        kind="assistance"
        description={`Broken down or need a tow. Text your contacts, then call ${assistanceLabel}.`}
        isLoading={helpCall.isPending && helpCall.variables === assistanceNumber}
        isDisabled={helpCall.isPending}
        onPress={handleAssistance}
      />
      {(helpCall.isError || helpCall.data === "cancelled") && (
        <Notice
          tone="warning"
          title="Your contacts were not texted"
          message="Calling for help comes first. Try the text again when you can."
        />
      )}
      <ListCard>
        <ListRow
          icon="radio-outline"
          title="Radio call · channel 16"
          subtitle="Your Mayday, ready to read out"
          onPress={() => navigation.navigate("RadioCall")}
        />
        <ListRow
          icon="call"
          title={`Call ${emergencyNumber} now`}
          subtitle="Ask for the Coastguard"
          onPress={() => dialNumber(emergencyNumber)}
        />
      </ListCard>
      <RescueDisclaimer />
      {isNumberSheetOpen && (
        <AssistanceNumberSheet
          onEntered={handleNumberEntered}
          onClose={() => setIsNumberSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
