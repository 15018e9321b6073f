import { StyleSheet, View } from "react-native";

import { useAccountRefresh } from "../../hooks/account/useAccountRefresh";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { useOpenLink } from "../../hooks/common/useOpenLink";
import { useServices } from "../../store/ServicesContext";
import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ErrorNotice } from "../common/ErrorNotice";

const REFRESHED_TEXT = "Refreshed. There’s still something to add.";

export function WebsiteCard() {
  const { functionsUrl } = useServices();
  const openLink = useOpenLink();
  const refresh = useAccountRefresh();
  useAnnouncement(refresh.isSuccess ? REFRESHED_TEXT : undefined);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">Finish on the website</AppText>
        <AppText variant="secondary" color="textMuted">
          Sign in there with the same email and password, then come back and refresh.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Open website"
          onPress={() => openLink(`${functionsUrl}/website/`)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label="Refresh"
          isLoading={refresh.isPending}
          onPress={refresh.mutate}
          style={styles.action}
        />
      </View>
      <ErrorNotice title="Couldn’t refresh" error={refresh.error} />
      {refresh.isSuccess && (
        <AppText variant="secondary" color="textMuted">
          {REFRESHED_TEXT}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
