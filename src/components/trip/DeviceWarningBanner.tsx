import { useState } from "react";

import { DeviceWarningSheet } from "./DeviceWarningSheet";
import { IntervalSheet } from "./IntervalSheet";
import type { Trip } from "../../../domain/trip/trip";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { useDeviceWarnings } from "../../hooks/trip/useDeviceWarnings";
import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { trip: Trip };

/** Shows the most urgent warning on one line. Pressing it lists them all with their remedies. */
export function DeviceWarningBanner({ trip }: Props) {
  const styles = useStyles();
  const warnings = useDeviceWarnings(trip);
  const [openSheet, setOpenSheet] = useState<"warnings" | "interval" | null>(null);
  const [firstWarning, ...otherWarnings] = warnings;
  useAnnouncement(firstWarning?.message);

  // Otherwise the sheet would open by itself at the next warning.
  if (!firstWarning && openSheet) setOpenSheet(null);
  if (!firstWarning) return null;

  return (
    <>
      <Touchable
        accessibilityHint="Shows what to do"
        onPress={() => setOpenSheet("warnings")}
        style={styles.banner}
      >
        <Icon name={firstWarning.icon} size={22} color="warning" />
        <AppText variant="secondaryStrong" color="warning" style={styles.title}>
          {firstWarning.title}
        </AppText>
        {otherWarnings.length > 0 && (
          <AppText variant="caption" color="textMuted">
            +{otherWarnings.length} more
          </AppText>
        )}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {openSheet === "warnings" && (
        <DeviceWarningSheet
          trip={trip}
          warnings={warnings}
          onChangeInterval={() => setOpenSheet("interval")}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "interval" && (
        <IntervalSheet intervalSec={trip.intervalSec} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.warning,
  },
  title: { flex: 1, marginLeft: spacing.sm },
}));
