import { useMemo, useState } from "react";
import { View } from "react-native";

import { CATEGORY_DETAILS } from "./categoryDetails";
import { CategoryFilter, type CategoryProps } from "./CategoryFilter";
import { PoiList } from "./PoiList";
import { PoiMarkers } from "./PoiMarkers";
import { PoiSheet } from "./PoiSheet";
import { calculateNearbyBounds } from "../../../domain/nearby/nearbyBounds";
import { toNearbyPoi } from "../../../domain/nearby/nearbyPois";
import type { Category, Poi } from "../../../domain/nearby/poi";
import { useNearbyList } from "../../hooks/nearby/useNearbyList";
import type { KnownPosition } from "../../hooks/nearby/useNearbyPosition";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { BoatMarker } from "../map/BoatMarker";
import { MapScreen } from "../map/MapScreen";
import { RecentreButton } from "../map/RecentreButton";

type Props = CategoryProps & { position: KnownPosition };

const SNAP_POINTS = [144, "62%", "100%"];
/** Larger text would cover the map. */
const MAX_TITLE_SCALE = 1.4;

export function NearbyMap({ category, position, onCategoryChange }: Props) {
  const styles = useStyles();
  const { fix } = position;
  const { icon, plural } = CATEGORY_DETAILS[category];
  const { list, reloadList } = useNearbyList(category, fix);
  const [selectedPoi, setSelectedPoi] = useState<Poi | null>(null);
  const [isCameraFree, setIsCameraFree] = useState(false);
  const bounds = useMemo(() => calculateNearbyBounds(fix, list.pois), [fix, list.pois]);

  function handleCategoryChange(newCategory: Category) {
    setIsCameraFree(false);
    onCategoryChange(newCategory);
  }

  return (
    <>
      <MapScreen
        map={{
          bounds,
          isCameraFree,
          accessibilityLabel: `Map of nearby ${plural}`,
          onGesture: () => setIsCameraFree(true),
        }}
        layers={
          <>
            <PoiMarkers
              pois={list.pois}
              icon={icon}
              selectedId={selectedPoi?.id}
              onSelect={setSelectedPoi}
            />
            <BoatMarker position={fix} label="Your position" />
          </>
        }
        controls={
          <>
            <View style={styles.title}>
              <AppText role="heading" variant="section" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
                Nearby
              </AppText>
              <AppText
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={styles.caution}
              >
                Not for navigation
              </AppText>
            </View>
            {isCameraFree && <RecentreButton onPress={() => setIsCameraFree(false)} />}
          </>
        }
        snapPoints={SNAP_POINTS}
      >
        <View style={styles.filter}>
          <CategoryFilter category={category} onCategoryChange={handleCategoryChange} />
        </View>
        {/* The key starts each category at the top of its list. */}
        <PoiList
          key={category}
          category={category}
          list={list}
          position={position}
          onRetry={reloadList}
          onSelect={setSelectedPoi}
        />
      </MapScreen>
      {selectedPoi && (
        <PoiSheet poi={toNearbyPoi(selectedPoi, fix)} onClose={() => setSelectedPoi(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  caution: { flexShrink: 1 },
  filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
