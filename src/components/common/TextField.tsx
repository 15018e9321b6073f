import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "./AppText";
import { FieldMessage } from "./FieldMessage";
import { IconButton } from "./IconButton";
import { useServices } from "../../store/ServicesContext";
import { radii, sizes, spacing } from "../../theme/metrics";
import { typography } from "../../theme/typography";
import { createThemedStyles, useTheme } from "../../theme/useTheme";

export type TextFieldProps = Omit<
  TextInputProps,
  "style" | "secureTextEntry" | "onFocus" | "onBlur"
> & {
  ref?: Ref<TextInput>;
  label: string;
  /** A link at the end of the label's row. */
  labelAction?: ReactNode;
  error?: string;
  hint?: string;
  unit?: string;
  /** Hides the text and adds the show/hide button. */
  isPassword?: boolean;
  onBlur?(): void;
};

export function TextField({
  label,
  labelAction,
  error,
  hint,
  unit,
  isPassword,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { SheetTextInput } = useServices().components;
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="secondaryStrong">
          {label}
        </AppText>
        {labelAction}
      </View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={Boolean(isPassword) && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit ? (
          <AppText color="textMuted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {isPassword && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide password" : "Show password"}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.lg, textAlignVertical: "top" },
  unit: { paddingRight: spacing.md },
}));
