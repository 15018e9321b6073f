import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../theme/useTheme";

/** The International Code of Signals flag A: white at the hoist, a blue swallowtail at the fly. */
export function FlagAlphaIcon() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={28} height={24} viewBox="0 0 28 24">
      <Path d="M2 4h12v16H2z" fill={colors.onSolid} />
      <Path d="M14 4h12l-6 8 6 8H14z" fill={colors.brand} />
      <Path
        d="M2 4h24l-6 8 6 8H2z"
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
