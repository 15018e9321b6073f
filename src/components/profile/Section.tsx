import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../common/AppText";

type Props = { title: string; description?: string; children: ReactNode };

export function Section({ title, description, children }: Props) {
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs, gap: spacing.xs },
});
