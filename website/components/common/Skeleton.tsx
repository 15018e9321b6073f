type Props = { label: string };

export function Skeleton({ label }: Props) {
  return (
    <div className="card stack skeleton" role="status" aria-label={label}>
      <span />
      <span />
      <span />
    </div>
  );
}
