import { alertCircle, checkmarkCircle, informationCircle, warning } from "ionicons/icons";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import type { Tone } from "../../../src/theme/colors";

const TONE_ICONS: Record<Tone, string> = {
  primary: informationCircle,
  success: checkmarkCircle,
  warning: alertCircle,
  danger: warning,
};

type Props = { tone: Tone; title: string; children?: ReactNode };

export function Notice({ tone, title, children }: Props) {
  const isUrgent = tone === "warning" || tone === "danger";
  return (
    <div className={`notice tone-${tone}`} role={isUrgent ? "alert" : "status"}>
      <Icon source={TONE_ICONS[tone]} />
      <div>
        <p className="notice-title">{title}</p>
        {children}
      </div>
    </div>
  );
}
