type Props = {
  /** A data URL from `ionicons/icons`. */
  source: string;
};

export function Icon({ source }: Props) {
  const svg = source.slice(source.indexOf("<svg"));
  return <span aria-hidden className="icon" dangerouslySetInnerHTML={{ __html: svg }} />;
}
