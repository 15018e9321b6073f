import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import type { Tone } from "../../theme/colors";
import { radii, sizes, spacing } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

export type NoticeProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
  children?: ReactNode;
};

const TONE_ICONS: Record<Tone, IconName> = {
  primary: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  danger: "warning",
};

/** A status banner. Screen readers announce its title when it appears or changes. */
export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`] },
        actions.length > 0 && styles.withActions,
      ]}
    >
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.body}>
        <View accessible>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
        </View>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <AppText variant="secondaryStrong" style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.md, padding: spacing.md, borderRadius: radii.input },
  withActions: { paddingBottom: 0 },
  body: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    marginTop: -spacing.sm,
  },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
