import { StyleSheet, View } from "react-native";

import { getLocationPromptText } from "./locationPromptTexts";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { isLocationGranted, type LocationPrompt } from "../../hooks/plan/useLocationPermission";
import type { LocationAccess } from "../../services/locationTypes";
import { useServices } from "../../store/ServicesContext";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Illustration } from "../common/Illustration";
import { ModalSheet } from "../common/ModalSheet";

type Props = { prompt: LocationPrompt };

function isResolvedInSettings(kind: LocationPrompt["kind"], access: LocationAccess): boolean {
  if (kind === "disabled") return access.isEnabled;
  return kind === "denied" && isLocationGranted(access);
}

export function LocationPromptSheet({ prompt: { kind, onAnswer } }: Props) {
  const { crashReports, linking, platform } = useServices();
  const access = useTrackerState((state) => state.locationAccess);
  const state = access && isResolvedInSettings(kind, access) ? "resolved" : kind;
  const { title, message } = getLocationPromptText(state, platform.os);

  return (
    <ModalSheet title={title} onClose={() => onAnswer(false)}>
      <Illustration name="location" size={160} />
      <AppText color="textMuted">{message}</AppText>
      <View style={styles.actions}>
        {state === "denied" || state === "disabled" ? (
          <Button
            label="Open Settings"
            onPress={() => linking.openSettings().catch(crashReports.captureError)}
          />
        ) : (
          <Button label="Continue" onPress={() => onAnswer(true)} />
        )}
        {state === "always" && (
          <Button variant="plain" label="Not now" onPress={() => onAnswer(false)} />
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
