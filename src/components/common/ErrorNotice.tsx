import { Notice } from "./Notice";
import { describeError } from "../../../api/describeError";

type Props = { title: string; error: unknown; onRetry?(): void };

/** Shows why a request failed; renders nothing while `error` is null. */
export function ErrorNotice({ title, error, onRetry }: Props) {
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      title={title}
      message={describeError(error)}
      actions={onRetry && [{ label: "Try again", onPress: onRetry }]}
    />
  );
}
