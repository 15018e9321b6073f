import { helpBuoy, createOutline, person } from "ionicons/icons";

import type { EditorTarget } from "./AccountEditor";
import type { Profile } from "../../../domain/account/account";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";

type Props = { profile: Profile; onEdit(target: EditorTarget): void };

export function ProfileSection({ profile: { name, mobile, assistanceNumber }, onEdit }: Props) {
  return (
    <Section title="Your details">
      <ul className="rows">
        <ListRow icon={person} title={name} subtitle={formatPhoneNumber(mobile)}>
          <IconButton
            icon={createOutline}
            label="Edit your details"
            onClick={() => onEdit({ kind: "profile" })}
          />
        </ListRow>
        <ListRow
          icon={helpBuoy}
          title="Assistance number"
          subtitle={assistanceNumber ? formatPhoneNumber(assistanceNumber) : "Not set"}
        />
      </ul>
    </Section>
  );
}
