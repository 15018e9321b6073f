/** Each path is two periods of 400 units, so that a drift of one period loops without a seam. */
export function Waves() {
  return (
    <svg aria-hidden className="waves" viewBox="0 0 400 120" preserveAspectRatio="none">
      <path d="M0 24q100-40 200 0t200 0 200 0 200 0V120H0z" />
      <path d="M0 50q100 36 200 0t200 0 200 0 200 0V120H0z" />
      <path d="M0 80q100-28 200 0t200 0 200 0 200 0V120H0z" />
    </svg>
  );
}
