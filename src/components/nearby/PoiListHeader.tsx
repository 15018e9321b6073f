import { StyleSheet, View } from "react-native";

import { CATEGORY_DETAILS } from "./categoryDetails";
import { describeListWarning } from "./describeListWarning";
import { DistressChannelCard } from "./DistressChannelCard";
import { formatTime } from "../../../domain/format/localTime";
import { formatCount } from "../../../domain/format/words";
import type { NearbyList } from "../../../domain/nearby/nearbyList";
import type { Category } from "../../../domain/nearby/poi";
import { NEARBY_RADIUS_KM } from "../../../domain/nearby/requests";
import { MINUTE_MS } from "../../../domain/units";
import { useNow } from "../../hooks/common/useNow";
import type { KnownPosition } from "../../hooks/nearby/useNearbyPosition";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Notice } from "../common/Notice";

type Props = { category: Category; list: NearbyList; position: KnownPosition; onRetry(): void };

export function PoiListHeader({ category, list, position, onRetry }: Props) {
  const now = useNow(MINUTE_MS);
  const { singular, plural } = CATEGORY_DETAILS[category];
  const warning = list.status === "loaded" && describeListWarning(list.freshness, position);

  return (
    <View style={styles.header}>
      {category === "vhf" && <DistressChannelCard />}
      {list.status === "loaded" && list.pois.length > 0 && (
        <View>
          <AppText role="heading" variant="section">
            {formatCount(list.pois.length, singular, plural)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {`Within ${NEARBY_RADIUS_KM} km · `}
            {list.freshness === "updating"
              ? "updating…"
              : `saved at ${formatTime(list.fetchedAt, now)}`}
          </AppText>
        </View>
      )}
      {warning && (
        <Notice
          tone="warning"
          title={warning.title}
          message={warning.message}
          actions={warning.canRetry ? [{ label: "Try again", onPress: onRetry }] : []}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
