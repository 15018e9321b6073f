import type { ReactNode } from "react";

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
  return (
    <section className="card section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
