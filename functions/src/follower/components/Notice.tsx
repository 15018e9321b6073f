import type { ReactNode } from "react";

import type { Tone } from "../../../../src/theme/colors";

type Props = { tone: Tone; icon: ReactNode; title: string; children: ReactNode };

export function Notice({ tone, icon, title, children }: Props) {
  return (
    <div className={`notice tone-${tone}`}>
      {icon}
      <div>
        <h2 className="notice-title">{title}</h2>
        <p>{children}</p>
      </div>
    </div>
  );
}
