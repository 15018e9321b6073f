import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

/** The text of the safety disclaimer. */
export function SafetyLimits() {
  return (
    <ListCard>
      <ListRow
        icon="help-buoy"
        title="Shoreward is an aid only"
        subtitle="It must never be your sole means of safety. Always carry a VHF radio or a distress beacon too."
      />
      <ListRow
        icon="cloud-offline"
        title="GPS and signal can fail"
        subtitle="So can your battery. Positions and texts may arrive late or not at all."
      />
      <ListRow
        icon="eye-off"
        title="Nobody is watching"
        subtitle="If a planned trip runs late, your contacts get an automatic text. Rescue services are not told."
      />
    </ListCard>
  );
}
