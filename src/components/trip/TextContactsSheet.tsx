import { View } from "react-native";

import { describeMonitoringStatus } from "./describeMonitoringStatus";
import { formatFirstNames } from "../../../domain/format/words";
import { useNow } from "../../hooks/common/useNow";
import { useContactText } from "../../hooks/trip/useContactText";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ModalSheet } from "../common/ModalSheet";
import { Notice } from "../common/Notice";

type Props = { trackedTrip: TrackedTrip; isUpdate: boolean; onClose(): void };

/** Offers to text a new or changed plan. It repeats the monitoring status, which it covers. */
export function TextContactsSheet({ trackedTrip, isUpdate, onClose }: Props) {
  const styles = useStyles();
  const { contacts, buildText, openComposer } = useContactText(trackedTrip.trip);
  const { contactText, ...description } = describeMonitoringStatus(trackedTrip, useNow());
  const textKind = contactText ?? (isUpdate ? "updatedPlan" : "plan");

  async function handleText() {
    if (await openComposer(textKind)) onClose();
  }

  return (
    <ModalSheet title={isUpdate ? "SMS contacts?" : "Text your plan?"} onClose={onClose}>
      <Notice {...description} />
      <View accessible style={styles.preview}>
        <AppText variant="caption" color="textMuted">
          Ready to send to {formatFirstNames(contacts)}
        </AppText>
        <AppText variant="secondary">{buildText(textKind)}</AppText>
      </View>
      <View style={styles.buttons}>
        <Button icon="chatbubble" label="Open in Messages" onPress={handleText} />
        <Button variant="plain" label="Not now" onPress={onClose} />
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: { gap: spacing.xs },
}));
