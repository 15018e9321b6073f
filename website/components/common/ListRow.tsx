import type { ReactNode } from "react";

import { Icon } from "./Icon";
import type { Tone } from "../../../src/theme/colors";

type Props = { icon: string; tone?: Tone; title: string; subtitle: string; children?: ReactNode };

/** `children` are the row's actions. */
export function ListRow({ icon, tone = "primary", title, subtitle, children }: Props) {
  return (
    <li className="row">
      <span className={`icon-circle tone-${tone}`}>
        <Icon source={icon} />
      </span>
      <div className="row-text">
        <strong>{title}</strong>
        <span className="secondary muted row-subtitle">{subtitle}</span>
      </div>
      {children && <div className="row-actions">{children}</div>}
    </li>
  );
}
