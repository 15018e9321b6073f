export function Brand() {
  return (
    <p className="brand">
      <img src="../website/favicon.svg" alt="" width={28} height={28} loading="lazy" />
      Shoreward
    </p>
  );
}
