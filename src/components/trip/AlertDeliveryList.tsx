import { StyleSheet, View } from "react-native";

import { getFirstName } from "../../../domain/format/words";
import type { AlertDelivery } from "../../../domain/trip/trip";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";

type Props = { deliveries: AlertDelivery[] };

const DELIVERY_STATUSES: Record<AlertDelivery["status"], { icon: IconName; text: string }> = {
  accepted: { icon: "checkmark-circle-outline", text: "text passed to the network" },
  pending: { icon: "time-outline", text: "not texted yet, still trying" },
  failed: { icon: "close-circle-outline", text: "couldn’t be texted" },
};

export function AlertDeliveryList({ deliveries }: Props) {
  return (
    <View style={styles.list}>
      {deliveries.map(({ contactId, name, status }) => (
        <View key={contactId} style={styles.row}>
          <Icon name={DELIVERY_STATUSES[status].icon} size={18} />
          <AppText variant="secondary" style={styles.text}>
            <AppText variant="secondaryStrong">{getFirstName(name)}:</AppText>{" "}
            {DELIVERY_STATUSES[status].text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs, gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
