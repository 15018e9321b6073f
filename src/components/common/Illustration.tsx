import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import Buoy from "../../assets/illustrations/buoy.svg";
import Checklist from "../../assets/illustrations/checklist.svg";
import Lifebuoy from "../../assets/illustrations/lifebuoy.svg";
import Lighthouse from "../../assets/illustrations/lighthouse.svg";
import Location from "../../assets/illustrations/location.svg";
import Message from "../../assets/illustrations/message.svg";
import Offline from "../../assets/illustrations/offline.svg";
import Sailboat from "../../assets/illustrations/sailboat.svg";
import { useTheme } from "../../theme/useTheme";

const DRAWINGS = {
  buoy: Buoy,
  checklist: Checklist,
  lifebuoy: Lifebuoy,
  lighthouse: Lighthouse,
  location: Location,
  message: Message,
  offline: Offline,
  sailboat: Sailboat,
};

export type IllustrationName = keyof typeof DRAWINGS;

type Props = { name: IllustrationName; size?: number };

/** A drawing on a radial glow. */
export function Illustration({ name, size = 220 }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0.35" stopColor={colors.waveMiddle} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.waveMiddle} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Drawing width={size * 0.7} height={size * 0.7} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
