import { ActionTile } from "./ActionTile";
import { FlagAlphaIcon } from "./FlagAlphaIcon";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useServices } from "../../store/ServicesContext";

type Props = { isRaised: boolean };

export function FlagAlphaTile({ isRaised }: Props) {
  const { haptics, tracker } = useServices();
  const runAction = useGuardedAction();

  async function handleToggle() {
    haptics.playFeedback(isRaised ? "selection" : "warning");
    await runAction("Flag Alpha has not changed", () => tracker.setFlagAlpha(!isRaised));
  }

  return (
    <ActionTile
      role="switch"
      aria-checked={isRaised}

      label="Flag Alpha"
      icon={<FlagAlphaIcon />}
      onPress={handleToggle}
    />
  );
}
