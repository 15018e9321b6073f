import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { spacing } from "../../theme/metrics";

type Props = Omit<ComponentProps<typeof Button>, "isLoading"> & {
  mutation: { isPending: boolean; error: unknown };
  errorTitle: string;
};

/** Shows its request's progress, and a failure directly above it, where the button is the retry. */
export function SubmitButton({ mutation, errorTitle, ...buttonProps }: Props) {
  return (
    <View style={styles.block}>
      <ErrorNotice title={errorTitle} error={mutation.error} />
      <Button isLoading={mutation.isPending} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.md } });
