import { StyleSheet, View } from "react-native";

import { formatMeasurement } from "../../../domain/format/words";
import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { formatBearing, formatChannels, getPoiTypeLabel } from "../../../domain/nearby/describePoi";
import type { NearbyPoi } from "../../../domain/nearby/nearbyPois";
import { useDialler } from "../../hooks/emergency/useDialler";
import { usePlanLauncher } from "../../hooks/plan/usePlanLauncher";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";
import { ModalSheet } from "../common/ModalSheet";
import { Notice } from "../common/Notice";
import { Statistic } from "../common/Statistic";

type Props = { poi: NearbyPoi; onClose(): void };

export function PoiSheet({ poi, onClose }: Props) {
  const dialNumber = useDialler();
  const { planTripTo } = usePlanLauncher();
  const { name, lat, lon } = poi;
  const { type, channel, broadcastChannel, phone, source } = poi.tags;

  function handlePlan() {
    onClose();
    planTripTo({ name, lat, lon });
  }

  return (
    <ModalSheet title={name} onClose={onClose}>
      <AppText color="textMuted" style={styles.type}>
        {getPoiTypeLabel(poi)}
      </AppText>
      <View style={styles.statistics}>
        <Statistic label="Distance" value={formatMeasurement(poi.distanceNm)} unit="nm" />
        <Statistic label="Bearing" value={formatBearing(poi.bearingDeg)} unit="true" />
      </View>
      {type === "lifeboatStation" && (
        <Notice
          tone="primary"
          title="Need a lifeboat?"
          message="Call the Coastguard on channel 16, not the station. There may be nobody in."
        />
      )}
      <ListCard>
        {channel && (
          <ListRow
            icon="radio"
            title={`Channel ${formatChannels(channel)}`}
            subtitle="Call on VHF"
          />
        )}
        {broadcastChannel && (
          <ListRow
            icon="volume-medium"
            title={`Listen on channel ${formatChannels(broadcastChannel)}`}
            subtitle="Weather and safety broadcasts only. To call, use channel 16."
          />
        )}
        {phone && (
          <ListRow
            icon="call"
            title={formatPhoneNumber(phone)}
            subtitle="Tap to call"
            onPress={() => void dialNumber(phone)}
          />
        )}
        <ListRow
          icon="location"
          title={formatDegreesMinutes(poi)}
          subtitle="Approximate position"
        />
      </ListCard>
      <Button label="Plan a trip here" icon="map" onPress={handlePlan} />
      <AppText variant="secondary" color="textMuted">
        <AppText variant="secondaryStrong">Not for navigation.</AppText>
        {source ? ` Source: ${source}.` : null}
      </AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  type: { marginTop: -spacing.md },
  statistics: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxl },
});
