import { AppText } from "../common/AppText";

export function RescueDisclaimer() {
  return (
    <AppText variant="secondary" color="textMuted" isCentred>
      Shoreward does not contact rescue services.
    </AppText>
  );
}
