import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetPosition } from "../../hooks/common/useSheetPosition";
import type { MapViewProps } from "../../services/componentTypes";
import { useServices } from "../../store/ServicesContext";
import { sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { FooterGradient } from "../common/FooterGradient";
import { Sheet } from "../common/Sheet";

type Props = {
  map: Omit<MapViewProps, "insets" | "children">;
  /** Markers and lines. */
  layers: ReactNode;
  /** Controls over the top of the map, spread across one row. */
  controls: ReactNode;
  /** The main action, pinned under the sheet. */
  footer?: ReactNode;
  /** Fixed heights, for a list; it opens at the second. By default the sheet fits its content. */
  snapPoints?: (string | number)[];
  /** A MapSheetContent, or a BottomSheetFlatList. */
  children: ReactNode;
};

const COLLAPSED_SNAP_POINTS = [120];
const DRAG_THRESHOLD: [number, number] = [-8, 8];
const MIN_VISIBLE_MAP_HEIGHT = 120;

/** A full-bleed map under a bottom sheet. The camera fits the part that the sheet leaves visible. */
export function MapScreen({ map, layers, controls, footer, snapPoints, children }: Props) {
  const styles = useStyles();
  const { MapView } = useServices().components;
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const height = useWindowDimensions().height - (tabBarHeight ?? 0);
  const { animatedPosition, settledPosition } = useSheetPosition(height / 3);
  const [footerHeight, setFooterHeight] = useState(0);
  const safeBottom = tabBarHeight === undefined ? safeArea.bottom : 0;
  const bottomInset = safeBottom + (footer ? footerHeight : 0);
  const controlsBottom = safeArea.top + spacing.sm + sizes.touchTarget + spacing.sm;
  const coveredHeight = Math.max(
    0,
    height - Math.max(settledPosition, controlsBottom + MIN_VISIBLE_MAP_HEIGHT),
  );

  return (
    <View style={styles.screen}>
      <MapView {...map} insets={{ top: controlsBottom, bottom: Math.round(coveredHeight) }}>
        {layers}
      </MapView>
      <View style={[styles.controls, { top: safeArea.top + spacing.sm }]}>{controls}</View>
      <Sheet
        index={1}
        animateOnMount={false}
        // Leaves horizontal drags to the sheet's content, such as the replay slider.
        activeOffsetY={DRAG_THRESHOLD}
        failOffsetX={DRAG_THRESHOLD}
        snapPoints={snapPoints ?? COLLAPSED_SNAP_POINTS}
        enableDynamicSizing={!snapPoints}
        topInset={controlsBottom}
        bottomInset={bottomInset}
        maxDynamicContentSize={height - bottomInset - controlsBottom - MIN_VISIBLE_MAP_HEIGHT}
        animatedPosition={animatedPosition}
      >
        {children}
      </Sheet>
      <View style={[styles.footer, { paddingBottom: safeBottom }]}>
        {footer && (
          <View
            style={styles.footerContent}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <FooterGradient color="surface" height={spacing.sm} />
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mapWater },
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  footer: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: colors.surface },
  footerContent: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
}));
