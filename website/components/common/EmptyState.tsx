import type { ReactNode } from "react";

type Props = {
  /** The name of a file in `src/assets/illustrations`. */
  illustration: string;
  children: ReactNode;
};

export function EmptyState({ illustration, children }: Props) {
  return (
    <div className="stack empty-state">
      <div className="illustration">
        <img src={`illustrations/${illustration}.svg`} alt="" />
      </div>
      {children}
    </div>
  );
}
