import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { spacing } from "../../theme/metrics";

type Props = { title?: string; trailing?: ReactNode };

/** The bar of a pushed screen: Back, an optional short title and an optional action. */
export function ScreenHeader({ title, trailing }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  title: { flex: 1 },
});
