import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getEffectiveEta } from "./describeCountdown";
import { MINUTE_MS } from "../../../domain/units";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { useNow } from "../../hooks/common/useNow";
import { useEndTrip } from "../../hooks/trip/useEndTrip";
import { spacing } from "../../theme/metrics";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";

type Props = { trackedTrip: TrackedTrip; onEnded?(): void };

const EXTENSION_OFFER_LEAD_MS = 15 * MINUTE_MS;
const ARRIVAL_PROMPT = "Looks like you’ve arrived. End the trip?";

/** End trip, with a prompt on arrival and an offer to extend as the ETA comes near. */
export function TripButtons({ trackedTrip, onEnded }: Props) {
  const { trip, status, hasArrived } = trackedTrip;
  const navigation = useNavigation();
  const now = useNow();
  const confirmEnd = useEndTrip();
  const isEtaNear =
    trip.mode === "sailPlan" && getEffectiveEta(trip, status) - now <= EXTENSION_OFFER_LEAD_MS;
  useAnnouncement(hasArrived ? ARRIVAL_PROMPT : undefined);

  async function handleEnd() {
    if (await confirmEnd(trip)) onEnded?.();
  }

  return (
    <View style={styles.block}>
      {hasArrived && (
        <AppText variant="bodyStrong" color="primary" isCentred>
          {ARRIVAL_PROMPT}
        </AppText>
      )}
      <View style={styles.buttons}>
        {isEtaNear && (
          <Button
            variant={hasArrived ? "secondary" : "primary"}
            label="Extend ETA"
            onPress={() => navigation.navigate("ActiveTrip", { prompt: "editPlan" })}
            style={styles.button}
          />
        )}
        <Button
          variant={hasArrived ? "primary" : "neutral"}
          label="End trip"

          onPress={handleEnd}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
