import { StyleSheet, View } from "react-native";

import { FlagAlphaIcon } from "./FlagAlphaIcon";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";

type Props = { isRaised: boolean; isPending: boolean };

export function FlagAlphaStatus({ isRaised, isPending }: Props) {
  const title = `${isRaised ? "Diver down" : "Flag lowered"}: ${isPending ? "not sent yet" : "sent"}`;
  useAnnouncement(title);

  return (
    <View accessible style={styles.status}>
      <FlagAlphaIcon />
      <View style={styles.text}>
        <AppText variant="secondaryStrong" color={isPending ? "warning" : "primary"}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          It tells your followers only, not other boats.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
