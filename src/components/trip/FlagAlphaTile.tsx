import { useState } from "react";

import { ActionTile } from "./ActionTile";
import { FlagAlphaIcon } from "./FlagAlphaIcon";
import { useGuardedAction } from "../../hooks/trip/useGuardedAction";
import { useServices } from "../../store/ServicesContext";

type Props = { isRaised: boolean };

export function FlagAlphaTile({ isRaised }: Props) {
  const { haptics, tracker } = useServices();
  const runAction = useGuardedAction();
  const [isSaving, setIsSaving] = useState(false);

  async function handleToggle() {
    haptics.playFeedback(isRaised ? "selection" : "warning");
    setIsSaving(true);
    await runAction("Flag Alpha has not changed", () => tracker.setFlagAlpha(!isRaised));
    setIsSaving(false);
  }

  return (
    <ActionTile
      role="switch"
      aria-checked={isRaised}
      disabled={isSaving}
      label="Flag Alpha"
      icon={<FlagAlphaIcon />}
      onPress={handleToggle}
    />
  );
}
