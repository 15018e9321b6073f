import { AppText } from "./AppText";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";

type Props = { error?: string; hint?: string };

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: Props) {
  useAnnouncement(error);
  if (error)
    return (
      <AppText role="alert" variant="secondary" color="danger">
        {error}
      </AppText>
    );
  return hint ? (
    <AppText variant="secondary" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}
