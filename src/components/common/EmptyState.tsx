import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";
import { spacing } from "../../theme/metrics";

type Props = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** A smaller drawing, for a sheet. */
  isCompact?: boolean;
};

export function EmptyState({ illustration, title, message, action, isCompact }: Props) {
  return (
    <View style={styles.state}>
      <Illustration name={illustration} size={isCompact ? 128 : 220} />
      <AppText role="heading" variant={isCompact ? "section" : "heading"} isCentred>
        {title}
      </AppText>
      <AppText color="textMuted" isCentred>
        {message}
      </AppText>
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
