import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

type Props = { children: ReactNode };

/** A card of rows with a divider between them. */
export function ListCard({ children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.divider]}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
