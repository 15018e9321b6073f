import { useState } from "react";
import { View } from "react-native";

import { TripLogSheet } from "./TripLogSheet";
import { formatCount } from "../../../domain/format/words";
import type { TripDetail } from "../../../domain/history/pastTrip";
import type { Fix } from "../../../domain/track/fix";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { detail: TripDetail; fixes: readonly Fix[] };

export function TripLogButton({ detail, fixes }: Props) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const changeCount = detail.planChanges.length;

  return (
    <>
      <Touchable
        aria-label={
          changeCount > 0 ? `Trip log, ${formatCount(changeCount, "plan change")}` : "Trip log"
        }
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="reader-outline" size={18} color="primary" />
        <AppText variant="caption" color="primary">
          Log
        </AppText>
        {changeCount > 0 && (
          <View style={styles.count}>
            <AppText variant="caption" color="onPrimary" isCentred>
              {changeCount}
            </AppText>
          </View>
        )}
      </Touchable>
      {isOpen && <TripLogSheet detail={detail} fixes={fixes} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.button,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryTint,
  },
  count: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
