import { call } from "ionicons/icons";

import { Icon } from "./Icon";

type Props = { phoneNumber: string; label: string; variant: "primary" | "emergency" };

export function CallLink({ phoneNumber, label, variant }: Props) {
  return (
    <a className={`button ${variant}`} href={`tel:${phoneNumber}`}>
      <Icon source={call} />
      {label}
    </a>
  );
}
