import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";

import { radii } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

/** A themed bottom sheet. Screens use it through ModalSheet or MapScreen. */
export function Sheet(sheetProps: BottomSheetProps) {
  const styles = useStyles();
  // With the default `accessible`, VoiceOver treats the sheet as one element and skips its controls.
  return (
    <BottomSheet
      accessible={false}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...sheetProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  handle: { width: 44, height: 5, backgroundColor: colors.border },
}));
