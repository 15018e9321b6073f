import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { spacing } from "../../theme/metrics";

type Props = { title: string; description?: string };

export function ScreenTitle({ title, description }: Props) {
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description ? <AppText color="textMuted">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.xs } });
