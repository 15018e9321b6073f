import { Notice } from "./Notice";

const FLAG_ALPHA = (
  <svg aria-hidden className="icon flag-alpha" viewBox="0 0 24 24">
    <path d="M1 4h22l-6 8 6 8H1z" />
    <rect x="1" y="4" width="10" height="16" />
  </svg>
);

export function FlagAlphaNotice() {
  return (
    <Notice tone="primary" icon={FLAG_ALPHA} title="Flag Alpha: diver down">
      The skipper has signalled that a diver is in the water.
    </Notice>
  );
}
