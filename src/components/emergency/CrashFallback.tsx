import { useState } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet, View } from "react-native";

import { CrashTripStatus } from "./CrashTripStatus";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { PositionCard } from "./PositionCard";
import { RadioScript } from "./RadioScript";
import { RescueDisclaimer } from "./RescueDisclaimer";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useLiveFix } from "../../hooks/emergency/useLiveFix";
import { useEndTrip } from "../../hooks/trip/useEndTrip";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { ScreenFrame } from "../common/ScreenFrame";
import { ScreenTitle } from "../common/ScreenTitle";

/** Needs only ServicesContext and the safe area: navigation or a query may be what failed. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const trip = useTrackerState((state) => state.activeTrip?.trip);
  const hasUnsentTrip = useTrackerState((state) => state.endedTrips.length > 0);
  const plan = trip?.mode === "sailPlan" ? trip : null;
  const liveFix = useLiveFix();
  const confirmEnd = useEndTrip();
  const [hasEnded, setHasEnded] = useState(false);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenTitle
          title="Something went wrong"
          description="Shoreward couldn’t show that screen."
        />
        {/* The status may be what threw, and must not take the rest of this screen with it. */}
        <ErrorBoundary fallback={null}>
          <CrashTripStatus />
        </ErrorBoundary>
        {hasEnded && !hasUnsentTrip && <Notice tone="success" title="Trip ended" />}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label="Try again"
            onPress={resetErrorBoundary}
            style={styles.button}
          />
          {trip && (
            <Button
              variant="neutral"
              label="End trip"

              onPress={() => confirmEnd(trip).then(setHasEnded)}
              style={styles.button}
            />
          )}
        </View>
        <AppText role="heading" variant="section">
          If you need help
        </AppText>
        <PositionCard {...liveFix} />
        <RadioScript
          vessel={plan?.vessel ?? null}
          personsOnBoard={plan?.personsOnBoard ?? null}
          fix={liveFix.fix}
        />
        <RescueDisclaimer />
      </ScrollView>
      <View style={styles.footer}>
        <EmergencyCallButton position={liveFix.fix} mobile={null} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, gap: spacing.lg },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
