import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";

import { CATEGORY_DETAILS } from "./categoryDetails";
import { PoiListHeader } from "./PoiListHeader";
import { PoiListPlaceholder } from "./PoiListPlaceholder";
import { PoiRow } from "./PoiRow";
import type { NearbyList } from "../../../domain/nearby/nearbyList";
import type { NearbyPoi } from "../../../domain/nearby/nearbyPois";
import type { Category, Poi } from "../../../domain/nearby/poi";
import type { KnownPosition } from "../../hooks/nearby/useNearbyPosition";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";

type Props = {
  category: Category;
  list: NearbyList;
  position: KnownPosition;
  onRetry(): void;
  onSelect(poi: Poi): void;
};

export function PoiList({ category, list, position, onRetry, onSelect }: Props) {
  const { icon } = CATEGORY_DETAILS[category];

  return (
    <BottomSheetFlatList
      data={list.pois}
      renderItem={({ item }: { item: NearbyPoi }) => (
        <PoiRow poi={item} icon={icon} onPress={() => onSelect(item)} />
      )}
      ListHeaderComponent={
        <PoiListHeader category={category} list={list} position={position} onRetry={onRetry} />
      }
      ListEmptyComponent={<PoiListPlaceholder category={category} list={list} onRetry={onRetry} />}
      ListFooterComponent={
        list.pois.length > 0 ? (
          <AppText variant="secondary" color="textMuted" isCentred style={styles.footer}>
            Not every place is listed. Distances and bearings are straight lines, which may cross
            land.
          </AppText>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: { marginTop: spacing.lg },
});
