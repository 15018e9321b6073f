import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Touchable } from "./Touchable";
import type { Tone } from "../../theme/colors";
import { sizes, spacing } from "../../theme/metrics";

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
};

export function ListRow({ title, subtitle, icon, tone, onPress, trailing }: Props) {
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === "danger" ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
          {!trailing && <Icon name="chevron-forward" size={20} color="textMuted" />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
