type Props = {
  /** The name of a file in `src/assets/illustrations`. */
  name: string;
};

export function Illustration({ name }: Props) {
  return (
    <div className="illustration">
      {/* React preloads an eager image ahead of the `base` element that its path depends on. */}
      <img src={`../website/illustrations/${name}.svg`} alt="" loading="lazy" />
    </div>
  );
}
