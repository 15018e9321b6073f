import { EmptyState } from "./EmptyState";
import { describeError } from "../../../api/describeError";
import { TransientError } from "../../../api/errors";

type Props = { title: string; error: unknown; onRetry(): void; isCompact?: boolean };

/** Fills the space of content that could not be loaded, with the cause and a retry. */
export function ErrorState({ title, error, onRetry, isCompact }: Props) {
  return (
    <EmptyState
      illustration={error instanceof TransientError ? "offline" : "buoy"}
      title={title}
      message={describeError(error)}
      action={{ label: "Try again", onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
